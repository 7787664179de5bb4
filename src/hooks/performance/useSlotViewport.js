import {clamp, max, range} from 'lodash-es';
import useDrawnBand from '../useDrawnBand';
import useDrawnSpan from '../useDrawnSpan';
import useViewport from '../useViewport';

const FEWEST_COLUMNS = 4;
const ROOMY_COLUMN_PX = 110;
const MIN_ROW_PX = 66;
const MAX_ROW_PX = 104;
/** The share of a further column that peeks in, to show that there are more. */
const PEEK = 0.3;

/**
 * A viewport whose ticks are the grid's columns, sized for an area of `width` by `height`. Gives it
 * with the rows, as `{track, slots, top}`, and the columns to draw.
 */
const useSlotViewport = ({rows, isEditing}, {width, height}) => {
  const fitting = Math.max(Math.floor(width / ROOMY_COLUMN_PX), FEWEST_COLUMNS);
  const used = max(rows.map(row => row.columnCount)) + (isEditing ? 1 : 0);
  const columnCount = Math.max(used, fitting);
  const columnPx = Math.max(width, 1) / Math.min(columnCount, fitting + PEEK);
  const rowPx = clamp(Math.floor(height / rows.length), MIN_ROW_PX, MAX_ROW_PX);

  const viewport = useViewport({
    lengthTicks: columnCount,
    heightPx: rows.length * rowPx,
    pxPerTick: columnPx,
    minPxPerTick: columnPx,
    maxPxPerTick: columnPx,
  });
  const span = useDrawnSpan(viewport);
  const band = useDrawnBand(viewport);

  return {
    viewport,
    span,
    rowPx,
    columns: range(
      Math.floor(span.fromTick),
      Math.min(span.toTick, columnCount),
      1,
    ),
    drawnRows: rows
      .map((row, index) => ({...row, top: index * rowPx}))
      .filter(({top}) => top + rowPx > band.top && top < band.bottom),
  };
};

export default useSlotViewport;
