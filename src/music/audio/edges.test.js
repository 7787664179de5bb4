import fc from 'fast-check';
import {edgeMovedTo, edgeNear} from './edges';
import {MAX_MARKS, withMarkAt} from './slicing';

test('a finger takes the nearest edge within its reach', () => {
  expect(
    [0.02, 0.44, 0.48, 0.7].map(frac => edgeNear([0, 0.4, 0.5, 1], frac, 0.1)),
  ).toEqual([0, 1, 2, -1]);
});

test('however marks are added and dragged, they stay in order and apart, and fit a kit', () => {
  const gapFrac = 1 / 256;
  const place = fc.integer({min: -100, max: 1100}).map(step => step / 1024);
  const step = fc.record({
    frac: place,
    dragged: fc.option(fc.nat(), {freq: 2}),
  });
  fc.assert(
    fc.property(fc.array(step, {maxLength: 300, size: 'max'}), steps => {
      let marks = [0.5];
      for (const {frac, dragged} of steps) {
        const at = dragged % marks.length;
        marks =
          dragged === null
            ? withMarkAt(marks, frac, {
                trim: {startFrac: 0, endFrac: 1},
                gapFrac,
              })
            : marks.with(
                at,
                edgeMovedTo([0, ...marks, 1], at + 1, frac, gapFrac),
              );
      }
      const gaps = [...marks, 1].map((edge, at) => edge - (marks[at - 1] ?? 0));
      expect(Math.min(...gaps)).toBeGreaterThanOrEqual(gapFrac);
      expect(marks.length).toBeLessThanOrEqual(MAX_MARKS);
    }),
    {seed: 1},
  );
});
