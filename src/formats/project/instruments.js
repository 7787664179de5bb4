/**
 * A song in memory gives each playing track one instrument slot, and a kit of its own if it needs
 * one. A document may leave all that unsaid.
 */
import {EFFECT_SLOTS} from '../../music/limits';
import {slotParamId} from '../../music/params/address';
import {withEntry, withFields} from '../../music/song/change';
import {Component, isBuiltIn} from '../../music/song/components';
import {
  inOrder,
  lanesOf,
  slotsOf,
  sourceSlotOf,
} from '../../music/song/queries';
import {SOURCE_POSITION, makeKit, makeSlot} from '../../music/song/records';
import {DamagedDocument} from './check';

const withInstrumentSlot = (song, track) => {
  const slots = slotsOf(song, track.id);
  const componentId =
    track.instrumentRef ??
    (track.type === 'drum' || track.kitId ? Component.drum : Component.glaze);
  const source =
    sourceSlotOf(song, track.id) ??
    slots.find(slot => slot.componentId === componentId) ??
    makeSlot({id: `${track.id}-instrument`, trackId: track.id, componentId});
  const placed = withEntry(song, 'slots', track.id, [
    {...source, position: SOURCE_POSITION},
    ...slots.filter(slot => slot !== source),
  ]);
  return withFields(placed, 'tracks', track.id, {
    instrumentRef: source.componentId,
  });
};

const withOwnKit = (song, track, index, tracks) => {
  const needsKit = [Component.drum, Component.keys].includes(
    track.instrumentRef,
  );
  const isShared = tracks.findIndex(({kitId}) => kitId === track.kitId) < index;
  if (track.kitId ? !isShared : !needsKit) {
    return song;
  }
  const kitId = `${track.id}-kit`;
  const kit = makeKit({name: track.name, ...song.kits[track.kitId], id: kitId});
  return withFields(withEntry(song, 'kits', kitId, kit), 'tracks', track.id, {
    kitId,
  });
};

/** Effects counted from 1, after an instrument at position 0, move down to fit. */
const withEffectsInPlace = (song, stripId) => {
  const slots = slotsOf(song, stripId);
  const shift = slots.some(slot => slot.position === EFFECT_SLOTS) ? 1 : 0;
  const moved = slots.map(slot =>
    slot.position > 0 ? {...slot, position: slot.position - shift} : slot,
  );
  if (new Set(moved.map(slot => slot.position)).size < moved.length) {
    throw new DamagedDocument(
      `two pluginSlots of ${JSON.stringify(stripId)} need the same position`,
    );
  }
  return withEntry(song, 'slots', stripId, moved);
};

/** A plug-in's lane that names no slot belongs to the strip's first plug-in. */
const withLanesAddressed = (song, stripId) => {
  const plugin = slotsOf(song, stripId).find(
    slot => !isBuiltIn(slot.componentId),
  );
  const addressed = lane => {
    const {kind, paramId} = lane.target;
    return plugin && kind === 'plugin' && !/^(slot|midi):/.test(paramId)
      ? {
          ...lane,
          target: {...lane.target, paramId: slotParamId(plugin.id, paramId)},
        }
      : lane;
  };
  return withEntry(
    song,
    'lanes',
    stripId,
    lanesOf(song, stripId).map(addressed),
  );
};

const playingTracks = song =>
  inOrder(song.tracks).filter(track => track.type !== 'audio');

export const withInstruments = song => {
  const slotted = playingTracks(song).reduce(withInstrumentSlot, song);
  const kitted = playingTracks(slotted).reduce(withOwnKit, slotted);
  const placed = Object.keys(kitted.slots).reduce(withEffectsInPlace, kitted);
  return Object.keys(placed.lanes).reduce(withLanesAddressed, placed);
};
