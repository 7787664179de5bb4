import {
  PATTERN,
  choose,
  fieldsIn,
  songOf,
} from '../../../test/support/patterns';
import {notesAt} from '../../../test/support/songs';
import {scalePitches} from '../scales';
import {humaniseNotes, makeLegato, moveNotes, resizeNotes} from './shaping';

const spotsAfter = (notes, move) =>
  fieldsIn(
    moveNotes(songOf(notes), {...PATTERN, stepTicks: 240, ...move}),
    'startTick',
    'pitch',
  );

const PHRASE = [
  {startTick: 250, pitch: 60},
  {startTick: 960, pitch: 67},
];

test('notes move together, keep their timing, and stop as one at each edge', () => {
  expect(spotsAfter(PHRASE, {deltaSteps: 1, deltaRows: 2})).toEqual([
    [490, 62],
    [1200, 69],
  ]);
  expect(spotsAfter(PHRASE, {deltaSteps: -9, deltaRows: -99})).toEqual([
    [10, 0],
    [720, 7],
  ]);
  expect(spotsAfter(PHRASE, {deltaSteps: 99, deltaRows: 99})).toEqual([
    [2890, 120],
    [3600, 127],
  ]);
});

test('in a folded scale, notes move by its steps', () => {
  const pitches = scalePitches({scaleRoot: 0, scaleName: 'minor'});
  expect(spotsAfter(PHRASE, {deltaRows: 1, pitches})).toEqual([
    [250, 62],
    [960, 68],
  ]);
});

test('a note takes over the spot that it lands on, and stacked notes elsewhere are all kept', () => {
  const song = moveNotes(songOf(notesAt([0, 240, 960, 960])), {
    ...choose(0),
    deltaSteps: 1,
    stepTicks: 240,
  });
  expect(fieldsIn(song, 'id')).toEqual(choose(0, 2, 3).noteIds);
});

test('a note shrinks no further than a step, and a shorter one does not grow to it', () => {
  const song = songOf([
    {startTick: 0, durationTicks: 960},
    {startTick: 960, durationTicks: 50},
  ]);
  const shrunk = resizeNotes(song, {
    ...PATTERN,
    deltaTicks: -2400,
    minTicks: 240,
  });
  expect(fieldsIn(shrunk, 'durationTicks')).toEqual([240, 50]);
});

test('legato joins each note to the next start, and the last to the end', () => {
  const song = songOf([
    {startTick: 0},
    {startTick: 0, pitch: 64, durationTicks: 2000},
    {startTick: 1000},
    {startTick: 5000},
  ]);
  expect(fieldsIn(makeLegato(song, PATTERN), 'durationTicks')).toEqual([
    1000, 1000, 2840, 240,
  ]);
});

test('legato takes a chord that was played by hand as one', () => {
  const song = songOf([
    {startTick: 0},
    {startTick: 14, pitch: 64},
    {startTick: 31, pitch: 67},
    {startTick: 1000},
  ]);
  expect(fieldsIn(makeLegato(song, PATTERN), 'durationTicks')).toEqual([
    1000, 986, 969, 2840,
  ]);
});

test('humanising moves notes a little, the same way for the same seed', () => {
  const starts = [0, 480, 960, 1440, 3839];
  const loosen = seed =>
    humaniseNotes(songOf(notesAt(starts)), {...PATTERN, seed});
  fieldsIn(loosen(1), 'startTick', 'velocity').forEach(
    ([startTick, velocity], at) => {
      expect(Math.abs(startTick - starts[at])).toBeLessThanOrEqual(20);
      expect(Math.abs(velocity - 100)).toBeLessThanOrEqual(10);
    },
  );
  expect(loosen(1)).toEqual(loosen(1));
  expect(loosen(1)).not.toEqual(loosen(2));
});
