import {fileSecondsAt, fileSecondsOf, spanOf} from '../clips/clipSpans';
import {clipsOf} from '../song/queries';

const SOUND_FIELDS = ['audioFileId', 'gainDb', 'loop', 'fitBars'];
const SAME_PLACE_SECONDS = 1e-6;

const continues = (song, first, second) => {
  const isSeamless =
    first.endTick === second.startTick &&
    first.fadeOutSeconds === 0 &&
    second.fadeInSeconds === 0 &&
    SOUND_FIELDS.every(key => first[key] === second[key]);
  if (!isSeamless) {
    return false;
  }
  const gapSeconds =
    fileSecondsAt(song, first, first.endTick) - second.offsetSeconds;
  const fileSeconds = fileSecondsOf(song, first);
  const repeats = first.loop ? Math.round(gapSeconds / fileSeconds) : 0;
  return Math.abs(gapSeconds - repeats * fileSeconds) < SAME_PLACE_SECONDS;
};

/**
 * A track's audio clips, each with its `startTick` and `endTick`. The parts of a split clip are one
 * again, so that splitting changes nothing that is heard.
 */
export const heardSpans = (song, trackId) => {
  const spans = [];
  for (const clip of clipsOf(song, trackId).filter(
    ({audioFileId}) => audioFileId,
  )) {
    const span = {...clip, ...spanOf(clip, song.project)};
    const last = spans[spans.length - 1];
    if (last && continues(song, last, span)) {
      last.endTick = span.endTick;
      last.fadeOutSeconds = span.fadeOutSeconds;
    } else {
      spans.push(span);
    }
  }
  return spans;
};
