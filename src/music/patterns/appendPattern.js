import {withNewClip} from '../clips/clipEdits';
import {ceilTick} from '../grid';
import {patternEndTick} from '../notes/noteList';
import {clipEndTick, clipsOf} from '../song/queries';
import {ticksPerBar} from '../time';
import {withNewPattern, withPatternCopy} from './patternEdits';

/** Adds a pattern, empty or a copy of `originalId`, and a clip of it after the track's last. */
export const appendPattern = (
  song,
  {originalId, clipId, idSeed, ...pattern},
) => {
  const {trackId, patternId} = pattern;
  const next = originalId
    ? withPatternCopy(song, {patternId: originalId, copyId: patternId})
    : withNewPattern(song, pattern);
  const last = clipsOf(song, trackId).at(-1);
  const startTick = last
    ? ceilTick(clipEndTick(last, song.project), ticksPerBar(song.project))
    : 0;
  const endTick = startTick + patternEndTick(next, patternId);
  return withNewClip(next, {
    clipId,
    trackId,
    patternId,
    startTick,
    endTick,
    idSeed,
  });
};
