import {clamp, range, sortBy, sortedUniq} from 'lodash-es';

const FIRST_STEPS = 48;
const MOST_HALVINGS = 6;
const TOLERANCE = 0.001;
/** A curve is followed only this far outside its picture. */
const MARGIN = 0.1;

/**
 * Turns a curve, `x => y` with both from 0 to 1, into points to join with straight lines. They are
 * closest where it bends most, and include each x in `through`, so that no narrow peak is missed.
 */
export const trace = (heightAt, through = []) => {
  const pointAt = x => ({x, y: clamp(heightAt(x), -MARGIN, 1 + MARGIN)});
  const upTo = (from, to, halvings) => {
    const middle = pointAt((from.x + to.x) / 2);
    const isStraight = Math.abs(middle.y - (from.y + to.y) / 2) < TOLERANCE;
    return isStraight || halvings === MOST_HALVINGS
      ? [middle, to]
      : [
          ...upTo(from, middle, halvings + 1),
          ...upTo(middle, to, halvings + 1),
        ];
  };
  const steps = range(FIRST_STEPS + 1).map(step => step / FIRST_STEPS);
  return sortedUniq(sortBy([...steps, ...through]))
    .map(pointAt)
    .flatMap((point, at, points) =>
      at === 0 ? point : upTo(points[at - 1], point, 0),
    );
};
