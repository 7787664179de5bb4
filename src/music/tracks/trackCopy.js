import {parseParamId, slotParamId} from '../params/address';
import {patternsOf} from '../patterns/patternEdits';
import {idsFrom} from '../song/ids';
import {unusedName} from '../song/naming';
import {
  clipsOf,
  inOrder,
  kitOf,
  lanesOf,
  notesOf,
  slotsOf,
} from '../song/queries';
import {withTrackAt} from './trackEdits';

/** Copies a track to the row below it. The two share only their audio files. */
export const withTrackCopy = (song, {trackId, idSeed: copyId}) => {
  const track = song.tracks[trackId];
  const tracks = inOrder(song.tracks);
  const kit = kitOf(song, trackId);
  const kitId = kit ? `${copyId}-kit` : null;
  const nextId = idsFrom(copyId);
  const newIdsFor = records => new Map(records.map(({id}) => [id, nextId()]));
  const patternIds = newIdsFor(patternsOf(song, trackId));
  const slotIds = newIdsFor(slotsOf(song, trackId));

  const copyOf = record => ({
    ...record,
    id: nextId(),
    trackId: copyId,
    patternId: patternIds.get(record.patternId) ?? null,
  });
  const laneCopyOf = lane => {
    const {slotId, key} = parseParamId(lane.target.paramId);
    const paramId = slotIds.has(slotId)
      ? slotParamId(slotIds.get(slotId), key)
      : lane.target.paramId;
    return {...copyOf(lane), target: {...lane.target, paramId}};
  };
  const slots = slotsOf(song, trackId).map(slot => ({
    ...slot,
    id: slotIds.get(slot.id),
    trackId: copyId,
  }));

  const patterns = {...song.patterns};
  const notes = {...song.notes};
  patternIds.forEach((id, originalId) => {
    patterns[id] = {...song.patterns[originalId], id, trackId: copyId};
    notes[id] = notesOf(song, originalId).map(note => ({
      ...note,
      id: nextId(),
      patternId: id,
    }));
  });

  const name = unusedName(track.name, tracks);
  const copied = {
    ...song,
    patterns,
    notes,
    tracks: {...song.tracks, [copyId]: {...track, id: copyId, name, kitId}},
    kits: kit ? {...song.kits, [kitId]: {...kit, id: kitId}} : song.kits,
    clips: {...song.clips, [copyId]: clipsOf(song, trackId).map(copyOf)},
    lanes: {...song.lanes, [copyId]: lanesOf(song, trackId).map(laneCopyOf)},
    slots: {...song.slots, [copyId]: slots},
  };
  return withTrackAt(copied, {
    trackId: copyId,
    index: tracks.indexOf(track) + 1,
  });
};
