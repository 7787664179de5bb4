import {AT_REST, afterPeak, meterShare} from './meterBallistics';

const afterSilence = (side, reports) =>
  Array(reports).fill(0).reduce(afterPeak, side);

test('a meter jumps to a peak, then falls 30 dB a second under the held mark', () => {
  const struck = afterPeak(AT_REST, 0.5);
  expect(struck.levelDb).toBeCloseTo(-6.02, 2);

  const later = afterSilence(struck, 30);
  expect(later.levelDb).toBeCloseTo(-36.02, 2);
  expect(later.holdDb).toBe(struck.levelDb);
});

test('a meter comes to rest, so that silence costs no drawing', () => {
  expect(afterSilence(afterPeak(AT_REST, 1000), 60)).toBe(AT_REST);
});

test('the scale runs from nothing at rest to the top at full scale', () => {
  expect(meterShare(AT_REST.levelDb)).toBe(0);
  expect(meterShare(afterPeak(AT_REST, 4).levelDb)).toBe(1);
});
