import {TICKS_PER_QUARTER} from './time';

const TICKS_PER_WHOLE = TICKS_PER_QUARTER * 4;

/** `{ticks, label}` for 1/4 to 1/64, each followed by its triplet. */
export const GRIDS = [4, 8, 16, 32, 64].flatMap(division => [
  {ticks: TICKS_PER_WHOLE / division, label: `1/${division}`},
  {ticks: (TICKS_PER_WHOLE * 2) / (division * 3), label: `1/${division}T`},
]);

export const gridLabel = gridTicks =>
  GRIDS.find(({ticks}) => ticks === gridTicks).label;

/** Sixteenths, but eighths in a meter that counts eighths. */
export const defaultGridTicks = ({timeSigDen}) =>
  TICKS_PER_WHOLE / (timeSigDen === 8 ? 8 : 16);

/** Adding 0 turns the −0 of a small negative tick into 0. */
export const snapTick = (tick, gridTicks) =>
  Math.round(tick / gridTicks) * gridTicks + 0;

export const floorTick = (tick, gridTicks) =>
  Math.floor(tick / gridTicks) * gridTicks;

export const ceilTick = (tick, gridTicks) =>
  Math.ceil(tick / gridTicks) * gridTicks;

/** Where a tick falls in something that repeats. A negative tick counts from its end. */
export const wrapTick = (tick, lengthTicks) =>
  tick - floorTick(tick, lengthTicks);
