import {withClips} from '../clips/clipEdits';
import {barsOfSpan, clipsAround} from '../clips/clipSpans';
import {withEntry} from '../song/change';
import {idsFrom} from '../song/ids';
import {clipsOf} from '../song/queries';
import {makeClip} from '../song/records';

/**
 * Writes a stretch of a performance over a track: a pattern that began at `originTick`, or silence
 * if it has none.
 */
export const withPerformedSpan = (song, span) => {
  const {trackId, patternId, originTick, startTick, endTick, idSeed} = span;
  if (!(trackId in song.tracks) || endTick <= startTick) {
    return song;
  }
  if (patternId in song.patterns) {
    const clip = makeClip({
      id: idSeed,
      trackId,
      patternId,
      offsetTicks: startTick - originTick,
      ...barsOfSpan(span, song.project),
    });
    return withClips(song, {clips: [clip], idSeed});
  }
  const {before, after} = clipsAround(
    song,
    clipsOf(song, trackId),
    span,
    idsFrom(idSeed),
  );
  return withEntry(song, 'clips', trackId, [...before, ...after]);
};
