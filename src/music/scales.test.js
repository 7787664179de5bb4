import {SCALES, isBlackKey, noteName, scalePitches} from './scales';

const namesIn = key =>
  scalePitches(key)
    .filter(pitch => pitch >= 60 && pitch < 72)
    .map(noteName)
    .join(' ');

test('there are at least 16 scales, all different and all holding their root', () => {
  expect(new Set(SCALES.map(({steps}) => steps.join())).size).toBe(
    SCALES.length,
  );
  expect(SCALES.length).toBeGreaterThanOrEqual(16);
  expect(SCALES.filter(({steps}) => steps[0] !== 0)).toEqual([]);
});

test('a scale follows its root', () => {
  expect(namesIn({scaleRoot: 2, scaleName: 'minor'})).toBe(
    'C4 D4 E4 F4 G4 A4 A#4',
  );
  expect(namesIn({scaleRoot: 9, scaleName: 'blues'})).toBe(
    'C4 D4 D#4 E4 G4 A4',
  );
});

test('with no scale, or one that is not known, every pitch is in', () => {
  expect(scalePitches({scaleRoot: 0, scaleName: null})).toHaveLength(128);
  expect(scalePitches({scaleRoot: 0, scaleName: 'martian'})).toHaveLength(128);
});

test('notes are named from C-1 to G9, and sharps are black keys', () => {
  expect([0, 61, 127].map(noteName)).toEqual(['C-1', 'C#4', 'G9']);
  expect([60, 61, 64, 65, 66].map(isBlackKey)).toEqual([
    false,
    true,
    false,
    false,
    true,
  ]);
});
