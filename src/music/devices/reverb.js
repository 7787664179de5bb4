import {param} from '../params/spec';
import {amount, hertz, milliseconds} from './kinds';

export const REVERB = {
  name: 'Reverb',
  role: 'effect',
  summary: 'Dense and smooth, from a booth to a cavern',
  params: [
    amount('size', 'Size', 0.6),
    // The time that the tail takes to fall by 60 dB.
    param({
      key: 'decaySeconds',
      name: 'Decay',
      min: 0.2,
      max: 12,
      defaultValue: 2,
      curve: 'log',
      unit: 's',
    }),
    {
      ...milliseconds('preDelayMs', 'Pre-delay', 15, [0, 200]),
      curve: 'squared',
    },
    hertz('dampingHz', 'Damping', 6000, [1000, 20000]),
    hertz('lowCutHz', 'Low cut', 140, [20, 1000]),
    amount('width', 'Width', 1),
    amount('mix', 'Mix', 0.25),
  ],
};
