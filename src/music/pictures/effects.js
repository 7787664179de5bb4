import {range} from 'lodash-es';
import {CHORUS_SWING} from '../devices/chorus';
import {
  chorusDelayMs,
  compressorOutputDb,
  delayEchoes,
  driveOutput,
  limiterOutputDb,
  reverbLevelDb,
} from '../devices/curves';
import {seededRandom} from '../random';
import {trace} from './trace';

const UNCHANGED = [
  {x: 0, y: 0},
  {x: 1, y: 1},
];

const secondMarks = span => {
  const step = [0.5, 1, 2, 5].find(size => span / size <= 5);
  return range(step, span * 0.92, step).map(seconds => ({
    at: seconds / span,
    label: `${seconds} s`,
  }));
};

const levelPicture = (outputDb, rangeDb) => {
  const marks = [0.75, 0.5, 0.25].map(share => ({
    at: 1 - share,
    label: `−${share * rangeDb}`,
  }));
  return {
    title: 'Level out for each level in',
    curve: trace(x => 1 + outputDb((x - 1) * rangeDb) / rangeDb),
    ghosts: [UNCHANGED],
    baseline: 0,
    columns: marks,
    rows: marks,
    rangeDb,
    outputDb,
  };
};

export const compressorPicture = values =>
  levelPicture(inputDb => compressorOutputDb(values, inputDb), 60);

export const limiterPicture = values =>
  levelPicture(inputDb => limiterOutputDb(values, inputDb), 36);

export const drivePicture = values => {
  const sine = x => 0.7 * Math.sin(4 * Math.PI * x);
  return {
    title: 'A pure wave, before and after',
    curve: trace(x => 0.5 + 0.45 * driveOutput(values, sine(x))),
    ghosts: [trace(x => 0.5 + 0.45 * sine(x))],
    baseline: 0.5,
    rows: [{at: 0.5}],
  };
};

export const chorusPicture = values => {
  const seconds = 3;
  const swingMs = (x, index) =>
    chorusDelayMs(values, x * seconds * values.rateHz, index) - values.delayMs;
  const side = index =>
    trace(x => 0.5 + (0.45 * swingMs(x, index)) / CHORUS_SWING.ms);
  return {
    title: 'The delay of each side over time',
    curve: side(0),
    ghosts: [side(1)],
    baseline: 0.5,
    columns: secondMarks(seconds),
    rows: [{at: 0.5}],
  };
};

export const delayPicture = values => {
  const spanQuarters = 8.25;
  const reach = gain => 0.45 * Math.sqrt(Math.min(gain, 1));
  return {
    title: 'Echoes on the left and the right, beat by beat',
    stems: delayEchoes(values)
      .filter(({quarters}) => quarters < spanQuarters)
      .map(({quarters, left, right}) => ({
        x: quarters / spanQuarters,
        top: 0.5 + reach(left),
        bottom: 0.5 - reach(right),
      })),
    columns: range(1, 9).map(beat => ({
      at: beat / spanQuarters,
      label: {1: '1 beat', 4: '4 beats'}[beat],
    })),
    rows: [{at: 0.82, label: 'L'}, {at: 0.5}, {at: 0.18, label: 'R'}],
  };
};

/** The tail's length and its wait are to scale. Its grain only suggests the room's size and width. */
export const reverbPicture = values => {
  const seconds = 1 + values.decaySeconds * 0.8;
  const count = Math.round(90 - 45 * values.size);
  const random = seededRandom(1);
  const stemAt = x => {
    const reach =
      0.46 * Math.max(0, 1 + reverbLevelDb(values, x * seconds) / 66) ** 1.5;
    const left = 0.6 + 0.4 * random();
    const right = left + values.width * (0.6 + 0.4 * random() - left);
    return reach > 0
      ? {x, top: 0.5 + reach * left, bottom: 0.5 - reach * right}
      : [];
  };
  return {
    title: 'The tail over time',
    stems: range(1, count).flatMap(index => stemAt(index / count)),
    columns: secondMarks(seconds),
    rows: [{at: 0.5}],
  };
};
