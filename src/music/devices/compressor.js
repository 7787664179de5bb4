import {param} from '../params/spec';
import {amount, decibels, milliseconds} from './kinds';

export const COMPRESSOR = {
  name: 'Compressor',
  role: 'effect',
  summary: 'Evens out levels, or ducks under a side-chain',
  params: [
    decibels('thresholdDb', 'Threshold', -18, [-60, 0]),
    param({
      key: 'ratio',
      name: 'Ratio',
      min: 1,
      max: 20,
      defaultValue: 3,
      curve: 'log',
      unit: 'ratio',
    }),
    milliseconds('attackMs', 'Attack', 10, [0.1, 200]),
    milliseconds('releaseMs', 'Release', 120, [10, 2000]),
    decibels('kneeDb', 'Knee', 6, [0, 24]),
    decibels('makeupDb', 'Make-up', 0, [0, 24]),
    amount('mix', 'Mix', 1),
  ],
};
