import {range} from 'lodash-es';
import {TICKS_PER_QUARTER, ticksPerBar, ticksPerBeat} from '../time';

/** How many steps are shaded alike: a beat's worth, three eighths in 6/8, or one triplet. */
const stepsPerGroup = (meter, gridTicks) => {
  const isCompound = meter.timeSigDen >= 8 && meter.timeSigNum % 3 === 0;
  const groupTicks = isCompound ? ticksPerBeat(meter) * 3 : TICKS_PER_QUARTER;
  return groupTicks % gridTicks === 0 ? groupTicks / gridTicks : 3;
};

/**
 * Deals `stepCount` steps onto pages of at most `maxColumns`: whole bars where they fit, otherwise
 * even parts of a bar. Gives `{columns, pages, isAccented(step)}`; a page is `{fromStep, toStep}`.
 */
export const pageSteps = ({meter, gridTicks, stepCount, maxColumns}) => {
  const barSteps = ticksPerBar(meter) / gridTicks;
  // A grid that does not divide the bar takes no notice of bar lines.
  const runSteps = Number.isInteger(barSteps) ? barSteps : stepCount;
  const groupSteps = stepsPerGroup(meter, gridTicks);

  let columns;
  if (runSteps <= maxColumns) {
    const runs = 2 ** Math.floor(Math.log2(maxColumns / runSteps));
    columns = Math.min(runSteps * runs, stepCount);
  } else {
    const unit = groupSteps <= maxColumns ? groupSteps : 1;
    const parts = Math.ceil(runSteps / (maxColumns - (maxColumns % unit)));
    columns = Math.ceil(runSteps / parts / unit) * unit;
  }

  const blockSteps = Math.max(runSteps, columns);
  const pages = range(0, stepCount, blockSteps).flatMap(first => {
    const blockEnd = Math.min(first + blockSteps, stepCount);
    return range(first, blockEnd, columns).map(fromStep => ({
      fromStep,
      toStep: Math.min(fromStep + columns, blockEnd),
    }));
  });
  const isAccented = step =>
    Math.floor((step % runSteps) / groupSteps) % 2 === 0;
  return {columns, pages, isAccented};
};
