import {
  PATTERN,
  choose,
  fieldsIn,
  songOf,
} from '../../../test/support/patterns';
import {notesAt} from '../../../test/support/songs';
import {GRIDS, defaultGridTicks} from '../grid';
import {quantizeNotes} from './quantize';

const SIXTEENTHS = {...PATTERN, gridTicks: 240};

const quantized = (startTicks, options, project) =>
  fieldsIn(
    quantizeNotes(songOf(notesAt(startTicks), project), {
      ...SIXTEENTHS,
      ...options,
    }),
    'startTick',
  );

test('grids run from 1/4 to 1/64, with triplets, in whole ticks', () => {
  expect(GRIDS.map(({ticks}) => ticks)).toEqual([
    960, 640, 480, 320, 240, 160, 120, 80, 60, 40,
  ]);
});

test('steps are sixteenths, but eighths in a meter of eighths', () => {
  expect(
    [2, 4, 8, 16].map(timeSigDen => defaultGridTicks({timeSigDen})),
  ).toEqual([240, 240, 480, 240]);
});

test('a start goes to the nearest line, or part of the way', () => {
  expect(quantized([500, 950])).toEqual([480, 960]);
  expect(quantized([500, 950], {strengthPercent: 50})).toEqual([490, 955]);
  expect(quantized([500, 950], {gridTicks: 320})).toEqual([640, 960]);
});

test('only the chosen notes move', () => {
  expect(quantized([500, 950], choose(1))).toEqual([500, 960]);
});

test('a note that lands on or past the end wraps to the start', () => {
  expect(quantized([500, 3830])).toEqual([0, 480]);
  expect(
    quantized([3500], {gridTicks: 960}, {timeSigNum: 15, timeSigDen: 16}),
  ).toEqual([0]);
});

test('a silent note past the end stays there', () => {
  expect(quantized([3850])).toEqual([3840]);
  expect(
    quantized([3130], {gridTicks: 960}, {timeSigNum: 13, timeSigDen: 16}),
  ).toEqual([3120]);
});

test('two notes of one pitch on one tick become the louder one', () => {
  const song = songOf([
    {startTick: 470, velocity: 120},
    {startTick: 485, velocity: 50, pitch: 64},
    {startTick: 490, velocity: 80},
  ]);
  expect(
    fieldsIn(quantizeNotes(song, SIXTEENTHS), 'startTick', 'pitch', 'velocity'),
  ).toEqual([
    [480, 60, 120],
    [480, 64, 50],
  ]);
});

test('a pattern that is on the grid is left as it is, so no undo step is spent', () => {
  const song = songOf(notesAt([0, 480]));
  expect(quantizeNotes(song, SIXTEENTHS)).toBe(song);
});
