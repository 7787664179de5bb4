import {range} from 'lodash-es';
import {ticksPerBar, ticksPerBeat} from '../../music/time';

/** The shortest of a beat, a bar, 2 bars, 4 bars and so on that is at least `minPx` wide. */
export const gridStepTicks = (meter, pxPerTick, minPx) => {
  if (ticksPerBeat(meter) * pxPerTick >= minPx) {
    return ticksPerBeat(meter);
  }
  const bars = minPx / (ticksPerBar(meter) * pxPerTick);
  return ticksPerBar(meter) * 2 ** Math.max(Math.ceil(Math.log2(bars)), 0);
};

/** Every multiple of `stepTicks` in a span, and the one before it. */
export const stepsInSpan = ({fromTick, toTick}, stepTicks) =>
  range(Math.floor(fromTick / stepTicks) * stepTicks, toTick, stepTicks);
