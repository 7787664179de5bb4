import {groupBy, sortBy} from 'lodash-es';
import {withEntry, withFields, withoutEntries} from '../song/change';
import {idsFrom} from '../song/ids';
import {typedName, unusedName} from '../song/naming';
import {clipsOf, lanesOf, notesOf, slotsOf} from '../song/queries';
import {makePattern} from '../song/records';
import {carriedLane} from '../tracks/carriedLane';

/** A track's patterns, in order of slot. */
export const patternsOf = ({patterns}, trackId) =>
  sortBy(
    Object.values(patterns).filter(pattern => pattern.trackId === trackId),
    'slotIndex',
  );

const firstFreeSlot = (patterns, fromIndex) => {
  const taken = new Set(patterns.map(pattern => pattern.slotIndex));
  let slotIndex = fromIndex;
  while (taken.has(slotIndex)) {
    slotIndex++;
  }
  return slotIndex;
};

/** Adds an empty pattern, in the first free slot from `slotIndex` on. */
export const withNewPattern = (
  song,
  {trackId, patternId, name, lengthBars = 1, slotIndex = 0},
) => {
  const siblings = patternsOf(song, trackId);
  const series = song.tracks[trackId].type === 'drum' ? 'Beat 1' : 'Part 1';
  const pattern = makePattern({
    id: patternId,
    trackId,
    name: unusedName(name ?? series, siblings),
    lengthBars,
    slotIndex: firstFreeSlot(siblings, slotIndex),
  });
  return withEntry(song, 'patterns', patternId, pattern);
};

/**
 * Copies patterns with their notes and lanes. Each request is `{patternId, copyId}`, and may name a
 * `trackId` and a `slotIndex`. The originals are read from `source`, which may be an earlier song.
 */
export const withPatternCopies = (song, requests, source = song) => {
  if (requests.length === 0) {
    return song;
  }
  const next = {
    ...song,
    patterns: {...song.patterns},
    notes: {...song.notes},
    lanes: {...song.lanes},
  };
  const byTrack = groupBy(song.patterns, 'trackId');
  for (const {patternId, copyId, slotIndex = 0, ...request} of requests) {
    const original = source.patterns[patternId];
    const trackId = request.trackId ?? original.trackId;
    const siblings = (byTrack[trackId] ??= []);
    const nextId = idsFrom(copyId);
    next.patterns[copyId] = {
      ...original,
      id: copyId,
      trackId,
      name: unusedName(original.name, siblings),
      slotIndex: firstFreeSlot(siblings, slotIndex),
    };
    siblings.push(next.patterns[copyId]);
    next.notes[copyId] = notesOf(source, patternId).map(note => ({
      ...note,
      id: nextId(),
      patternId: copyId,
    }));
    const lanes = lanesOf(source, original.trackId)
      .filter(lane => lane.patternId === patternId)
      .flatMap(lane =>
        carriedLane(
          lane,
          slotsOf(source, original.trackId),
          slotsOf(song, trackId),
        ),
      )
      .map(lane => ({...lane, id: nextId(), trackId, patternId: copyId}));
    next.lanes[trackId] = [...lanesOf(next, trackId), ...lanes];
  }
  return next;
};

export const withPatternCopy = (song, request) =>
  withPatternCopies(song, [request]);

/** Its clips, notes and lanes go with it. */
export const withoutPattern = (song, {patternId}) => {
  const {trackId} = song.patterns[patternId];
  const others = list => list.filter(item => item.patternId !== patternId);
  const emptied = withoutEntries(song, 'notes', [patternId]);
  return {
    ...withoutEntries(emptied, 'patterns', [patternId]),
    clips: {...song.clips, [trackId]: others(clipsOf(song, trackId))},
    lanes: {...song.lanes, [trackId]: others(lanesOf(song, trackId))},
  };
};

export const withPatternName = (song, {patternId, name}) =>
  withFields(song, 'patterns', patternId, {name: typedName(name)});

/** Moves a pattern along its track, swapping places with any that is in the slot. */
export const withPatternInSlot = (song, {patternId, slotIndex}) => {
  const pattern = song.patterns[patternId];
  const other = patternsOf(song, pattern.trackId).find(
    sibling => sibling.slotIndex === slotIndex,
  );
  const cleared = other
    ? withFields(song, 'patterns', other.id, {slotIndex: pattern.slotIndex})
    : song;
  return withFields(cleared, 'patterns', patternId, {slotIndex});
};
