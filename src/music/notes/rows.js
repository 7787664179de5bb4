/**
 * The editor's rows, from the top down: `{pitch, name, isDark}`. Every pitch in use has a row, so
 * that no note is ever hidden.
 */
import {difference, uniqBy} from 'lodash-es';
import {
  ALL_PITCHES,
  isBlackKey,
  isInScale,
  isRoot,
  noteName,
  scaleOf,
} from '../scales';

export const padName = (pad, samples) =>
  samples[pad.sampleId]?.name ?? `Pad ${pad.index + 1}`;

export const padRows = ({pads, samples, usedPitches}) => {
  const rows = uniqBy(pads, 'note').map(pad => ({
    pitch: pad.note,
    name: padName(pad, samples),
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
