import {formatPosition} from './formatPosition';

test.each([
  [0, 4, 4, '1.1.1'],
  [2 * 3840 + 960 + 720, 4, 4, '3.2.4'],
  [3359.9, 7, 8, '1.7.2'],
  [3360, 7, 8, '2.1.1'],
  [9998 * 3840, 4, 4, '9999.1'],
])('tick %d in %d/%d reads %s', (tick, timeSigNum, timeSigDen, text) => {
  expect(formatPosition(tick, {timeSigNum, timeSigDen})).toBe(text);
});
