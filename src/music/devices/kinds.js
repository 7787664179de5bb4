/** Makers for the kinds of parameter that devices share. `range` is `[min, max]`. */
import {choiceParam, param} from '../params/spec';

const kind =
  (unit, curve, usualRange) =>
  (key, name, defaultValue, [min, max] = usualRange) =>
    param({key, name, defaultValue, min, max, unit, curve});

export const amount = kind('percent', 'linear', [0, 1]);
export const decibels = kind('dB', 'linear');
export const hertz = kind('Hz', 'log', [20, 20000]);
export const milliseconds = kind('ms', 'log');
export const semitones = kind('st', 'linear');
export const wholeSemitones = kind('st', 'stepped');
export const cents = kind('ct', 'linear');
export const count = kind('', 'stepped');

export const choice = (key, name, choices, defaultValue = 0) =>
  choiceParam({key, name, choices, defaultValue});

/** Marks parameters as one section of a device's panel. */
export const grouped = (group, params) =>
  params.map(spec => ({...spec, group}));
