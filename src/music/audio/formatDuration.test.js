import {formatDuration} from './formatDuration';

test.each([
  [0, '0:00.0', '0:00'],
  [4.24, '0:04.2', '0:04'],
  [9.96, '0:10.0', '0:10'],
  [59.6, '0:59.6', '1:00'],
  [59.96, '1:00.0', '1:00'],
  [3609.9, '60:09.9', '60:10'],
])('%d seconds read as %s, or as %s when whole', (seconds, fine, whole) => {
  expect(formatDuration(seconds)).toBe(fine);
  expect(formatDuration(seconds, {decimals: 0})).toBe(whole);
});
