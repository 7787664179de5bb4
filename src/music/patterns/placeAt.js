import {spanOf} from '../clips/clipSpans';
import {clipEndTick, clipsOf} from '../song/queries';

/** Where a clip's pattern lies in the song. `originTick` is the song's tick at the pattern's 0. */
export const placeOfClip = (clip, meter) => {
  const span = spanOf(clip, meter);
  return {
    ...span,
    clipId: clip.id,
    patternId: clip.patternId,
    originTick: span.startTick - clip.offsetTicks,
  };
};

/**
 * What a track plays at a moment: `{patternId, clipId, originTick, startTick, endTick}`, or null.
 * A `launch`, `{patternId, startSteadyTick}`, takes the track over from its clips and has no edges.
 */
export const placeAt = (song, {trackId, tick, steadyTick, launch}) => {
  if (launch) {
    return launch.patternId in song.patterns
      ? {
          startTick: -Infinity,
          endTick: Infinity,
          clipId: null,
          patternId: launch.patternId,
          originTick: Math.round(tick - (steadyTick - launch.startSteadyTick)),
        }
      : null;
  }
  const clip = clipsOf(song, trackId).find(
    next => clipEndTick(next, song.project) > tick,
  );
  const place = clip?.patternId && placeOfClip(clip, song.project);
  return place && place.startTick <= tick ? place : null;
};
