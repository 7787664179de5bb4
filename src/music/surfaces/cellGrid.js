/**
 * A playing surface is `{cells, cellAt(point), typedPitches}`. Each cell has a box, `{x, y, width,
 * height}`, and the `pitch` that it plays, if any. A computer's keys play `typedPitches` in order.
 */
import {clamp, times} from 'lodash-es';

/**
 * Equal cells, counted from the bottom left. `describe(column, row)` gives each its pitch. The gaps
 * are only drawn: a finger in one plays the nearest cell.
 */
export const cellGrid = ({width, height, columns, rows, gap}, describe) => {
  const stepX = (width + gap) / columns;
  const stepY = (height + gap) / rows;
  const cells = times(columns * rows, place => {
    const column = place % columns;
    const row = Math.floor(place / columns);
    return {
      x: column * stepX,
      y: (rows - 1 - row) * stepY,
      width: stepX - gap,
      height: stepY - gap,
      ...describe(column, row),
    };
  });
  const placeOf = (at, step, count) =>
    clamp(Math.floor((at + gap / 2) / step), 0, count - 1);
  return {
    cells,
    stepX,
    cellAt: ({x, y}) =>
      cells[
        (rows - 1 - placeOf(y, stepY, rows)) * columns +
          placeOf(x, stepX, columns)
      ],
  };
};
