import {clamp} from 'lodash-es';
import {travelToValue, valueToTravel} from './spec';

const TRAVEL_STEP = 0.01;
const STEP_DB = 0.5;

/** The value some steps up or down from another, as arrow keys and screen readers ask for it. */
export const nudge = (value, steps, spec) => {
  const {curve, unit, min, max} = spec;
  if (curve !== 'stepped' && unit !== 'st' && unit !== 'dB') {
    return travelToValue(
      valueToTravel(value, spec) + steps * TRAVEL_STEP,
      spec,
    );
  }
  const step = unit === 'dB' && curve !== 'stepped' ? STEP_DB : 1;
  return clamp((Math.round(value / step) + steps) * step, min, max);
};
