import {PADS_PER_BANK} from '../limits';
import {cellGrid} from './cellGrid';

const SIDE = Math.sqrt(PADS_PER_BANK);

const bankOf = pad => Math.floor(pad.index / PADS_PER_BANK);

export const bankCount = pads =>
  pads.length > 0 ? bankOf(pads[pads.length - 1]) + 1 : 1;

/** One bank of a kit. `notesByIndex` holds the note of each pad, and each cell also has its `index` and `row`. */
export const padBank = (size, notesByIndex, bank) => {
  const grid = cellGrid(
    {...size, columns: SIDE, rows: SIDE, gap: 8},
    (column, row) => {
      const index = bank * PADS_PER_BANK + row * SIDE + column;
      return {index, row, pitch: notesByIndex[index]};
    },
  );
  return {...grid, typedPitches: grid.cells.map(cell => cell.pitch)};
};
