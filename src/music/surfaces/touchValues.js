/** What a finger's place on a cell means. */
import {clamp} from 'lodash-es';

const SOFTEST = 30;
const HARDEST = 127;
/** How far a finger may roll, in cells, before it bends the note. */
const STEADY_CELLS = 0.12;
/** How far a finger travels, in points, for the whole of slide or pressure. */
const FULL_TRAVEL = 160;

const velocityOf = force =>
  Math.round(SOFTEST + (HARDEST - SOFTEST) * clamp(force, 0, 1));

/** Like a drum: hardest all round the middle, and softer toward the rim. */
export const padVelocity = (point, {x, y, width, height}) => {
  const towardRim =
    2 *
    Math.max(
      Math.abs((point.x - x) / width - 0.5),
      Math.abs((point.y - y) / height - 0.5),
    );
  return velocityOf((1 - towardRim) / 0.65);
};

/** Like a lever: harder toward the front of the key. */
export const keyVelocity = (point, {y, height}) =>
  velocityOf(0.25 + (point.y - y) / height);

/** A finger that has crossed to another cell is bent exactly to that cell's note. */
const bendOf = (pitch, cellsCrossed, ladder) => {
  const distance = Math.abs(cellsCrossed);
  const rungs =
    distance < 1
      ? Math.max(0, distance - STEADY_CELLS) / (1 - STEADY_CELLS)
      : distance;
  const above = ladder.findIndex(rung => rung >= pitch);
  // A black key lies halfway between two rungs.
  const start = ladder[above] === pitch ? above : above - 0.5;
  const place = clamp(
    start + Math.sign(cellsCrossed) * rungs,
    0,
    ladder.length - 1,
  );
  const [low, high] = [ladder[Math.floor(place)], ladder[Math.ceil(place)]];
  return low + (high - low) * (place % 1) - pitch;
};

/** Takes the way moved since landing: sideways bends, up and down slides, and its length presses. */
export const expressionOf = (pitch, {dx, dy}, {ladder, stepX}) => ({
  bend: bendOf(pitch, dx / stepX, ladder),
  slide: clamp(0.5 - dy / FULL_TRAVEL, 0, 1),
  pressure: Math.min(Math.hypot(dx, dy) / FULL_TRAVEL, 1),
});
