import {groupBy, sortBy} from 'lodash-es';
import {trackKind} from '../clips/clipMoves';
import {withPatternCopy, withPatternInSlot} from '../patterns/patternEdits';
import {inOrder} from '../song/queries';

/**
 * The tracks that play patterns, as `{track, slots}`, where `slots` maps a column to its pattern.
 * Where a document gives two patterns one slot, the second stands in the next.
 */
export const slotRows = ({tracks, patterns}) => {
  const byTrack = groupBy(sortBy(patterns, 'slotIndex'), 'trackId');
  return inOrder(tracks)
    .filter(track => track.type !== 'audio')
    .map(track => {
      let column = -1;
      const slots = new Map(
        byTrack[track.id]?.map(pattern => {
          column = Math.max(column + 1, pattern.slotIndex);
          return [column, pattern];
        }),
      );
      return {track, slots, columnCount: column + 1};
    });
};

/** A pattern moves along its own track, and is copied to another of the same kind. */
export const withPatternDropped = (
  song,
  {patternId, trackId, slotIndex, idSeed},
) => {
  const from = song.tracks[song.patterns[patternId]?.trackId];
  const to = song.tracks[trackId];
  // An undo during the drag may have taken either away.
  if (!from || !to) {
    return song;
  }
  if (from === to) {
    return withPatternInSlot(song, {patternId, slotIndex});
  }
  return trackKind(from) === trackKind(to)
    ? withPatternCopy(song, {patternId, trackId, slotIndex, copyId: idSeed})
    : song;
};
