/**
 * The editor's rows, from the top down: `{pitch, name, isDark}`. Every pitch in use has a row, so
 * that no note is ever hidden.
 */
import {difference, filter, map, uniq, uniqBy} from 'lodash-es';
import {
  ALL_PITCHES,
  isBlackKey,
  isInScale,
  isRoot,
  noteName,
  scaleOf,
} from '../scales';

/** Pads that start at different places in one sample are its slices, numbered in its order. */
export const padName = (pad, samples, pads) => {
  const sample = samples[pad.sampleId];
  if (!sample) {
    return `Pad ${pad.index + 1}`;
  }
  const starts = uniq(map(filter(pads, {sampleId: pad.sampleId}), 'startFrac'));
  return starts.length > 1
    ? `Slice ${starts.filter(start => start <= pad.startFrac).length}`
    : sample.name;
};

export const padRows = ({pads, samples, usedPitches}) => {
  const rows = uniqBy(pads, 'note').map(pad => ({
    pitch: pad.note,
    name: padName(pad, samples, pads),
  }));
  const padless = difference(
    usedPitches,
    rows.map(row => row.pitch),
  ).map(pitch => ({pitch, name: `${noteName(pitch)}, no pad`}));
  return [...rows, ...padless].map((row, at) => ({
    ...row,
    isDark: at % 2 === 1,
  }));
};

/** With a scale, the rows outside it are the dark ones, and the root's are marked. */
export const keyRows = ({key, isFolded, usedPitches}) => {
  const hasScale = Boolean(scaleOf(key));
  return ALL_PITCHES.filter(
    pitch => !isFolded || isInScale(pitch, key) || usedPitches.includes(pitch),
  )
    .reverse()
    .map(pitch => ({
      pitch,
      name: noteName(pitch),
      isDark: hasScale ? !isInScale(pitch, key) : isBlackKey(pitch),
      isRoot: hasScale && isRoot(pitch, key),
    }));
};
