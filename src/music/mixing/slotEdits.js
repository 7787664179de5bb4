/**
 * Edits of a strip's slots. A slot is named by `{stripId, slotId}`. A `device` holds the fields of
 * a new slot: its id and componentId at least.
 */
import {sortBy} from 'lodash-es';
import {parseParamId, slotParamId} from '../params/address';
import {Refusal} from '../Refusal';
import {wouldLoop} from '../routing';
import {withEntry} from '../song/change';
import {Component} from '../song/components';
import {idsFrom} from '../song/ids';
import {lanesOf, slotsOf, stripOf} from '../song/queries';
import {MASTER_ID, makeSlot} from '../song/records';
import {
  LAST_POSITION,
  isAfterFader,
  isEffect,
  nextPosition,
  slotOf,
  withoutGaps,
} from './effectSlots';

/** A frozen track plays what was rendered, so a change to its slots would not be heard. */
const changeSlots = (song, stripId, change) => {
  const {frozen, name} = stripOf(song, stripId);
  if (frozen) {
    throw new Refusal(`Unfreeze ${name} to change its devices.`);
  }
  return withEntry(
    song,
    'slots',
    stripId,
    sortBy(change(slotsOf(song, stripId)), 'position'),
  );
};

/** Drops a strip's lanes and MIDI mappings whose parsed paramId passes `isGone`. */
export const withoutControlOf = (song, stripId, isGone) => ({
  ...withEntry(
    song,
    'lanes',
    stripId,
    lanesOf(song, stripId).filter(
      ({target}) => !isGone(parseParamId(target.paramId)),
    ),
  ),
  midiMappings: song.midiMappings.filter(
    ({trackId, target}) => trackId !== stripId || !isGone(parseParamId(target)),
  ),
});

const withoutControlOfSlot = (song, {stripId, slotId}) =>
  withoutControlOf(song, stripId, place => place.slotId === slotId);

export const withSlotFields = (song, {stripId, slotId}, fields) =>
  changeSlots(song, stripId, slots =>
    slots.map(slot => (slot.id === slotId ? {...slot, ...fields} : slot)),
  );

/** The effect goes after the others, but a limiter on the master goes after its fader if it can. */
export const withEffect = (song, {stripId, device}) =>
  changeSlots(song, stripId, slots => {
    const next = nextPosition(slots);
    if (next === null) {
      throw new Refusal(
        `${stripOf(song, stripId).name} has no free effect slot.`,
      );
    }
    const guardsOutput =
      stripId === MASTER_ID &&
      device.componentId === Component.limiter &&
      !slots.some(isAfterFader);
    const position = guardsOutput ? LAST_POSITION : next;
    return [
      ...withoutGaps(slots),
      makeSlot({...device, trackId: stripId, position}),
    ];
  });

/** The old device's lanes and mappings go with it. */
export const withSlotReplaced = (song, {stripId, slotId, device}) =>
  changeSlots(withoutControlOfSlot(song, {stripId, slotId}), stripId, slots =>
    slots.map(slot =>
      slot.id === slotId
        ? makeSlot({...device, trackId: stripId, position: slot.position})
        : slot,
    ),
  );

export const withoutEffect = (song, {stripId, slotId}) =>
  changeSlots(withoutControlOfSlot(song, {stripId, slotId}), stripId, slots =>
    withoutGaps(slots.filter(({id}) => id !== slotId)),
  );

/** `index` counts among the strip's effects, which go on filling the same slots. */
export const withEffectAt = (song, {stripId, slotId, index}) =>
  changeSlots(song, stripId, slots => {
    const effects = slots.filter(isEffect);
    const ids = effects.map(({id}) => id).filter(id => id !== slotId);
    ids.splice(Math.max(index, 0), 0, slotId);
    return slots.map(slot =>
      isEffect(slot)
        ? {...slot, position: effects[ids.indexOf(slot.id)].position}
        : slot,
    );
  });

/** A return's own effect keeps its mix, since any dry sound from it would double its tracks. */
export const paramsFromPreset = (slot, {params}) =>
  !isEffect(slot) && 'mix' in slot.params
    ? {...params, mix: slot.params.mix}
    : params;

export const withPreset = (song, {preset, ...place}) =>
  withSlotFields(song, place, {
    params: paramsFromPreset(slotOf(song, place), preset),
    presetName: preset.name,
  });

const wouldFeedBack = (song, stripId, sideChain) =>
  Boolean(sideChain) &&
  wouldLoop(song, {fromId: sideChain.trackId, toId: stripId});

export const withSideChain = (song, {sideChain, ...place}) => {
  if (wouldFeedBack(song, place.stripId, sideChain)) {
    throw new Refusal('That side-chain would feed back into itself.');
  }
  return withSlotFields(song, place, {sideChain});
};

/**
 * The copy gets the lanes that run along the song. Lanes in a pattern stay with their pattern, and
 * a hardware control keeps the one job that it has.
 */
export const withEffectCopy = (song, {stripId, slotId, toStripId, idSeed}) => {
  const nextId = idsFrom(idSeed);
  const slot = slotOf(song, {stripId, slotId});
  const device = {
    ...slot,
    id: nextId(),
    sideChain: wouldFeedBack(song, toStripId, slot.sideChain)
      ? null
      : slot.sideChain,
  };
  const lanes = lanesOf(song, stripId).flatMap(lane => {
    const place = parseParamId(lane.target.paramId);
    const target = {...lane.target, paramId: slotParamId(device.id, place.key)};
    return place.slotId === slotId && lane.patternId === null
      ? [{...lane, id: nextId(), trackId: toStripId, target}]
      : [];
  });
  return withEntry(
    withEffect(song, {stripId: toStripId, device}),
    'lanes',
    toStripId,
    [...lanesOf(song, toStripId), ...lanes],
  );
};
