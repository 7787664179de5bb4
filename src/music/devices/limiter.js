import {decibels, milliseconds} from './kinds';

export const LIMITER = {
  name: 'Limiter',
  role: 'effect',
  summary: 'Looks ahead and holds true peaks under a ceiling',
  params: [
    decibels('gainDb', 'Gain', 0, [0, 24]),
    decibels('ceilingDb', 'Ceiling', -1, [-24, 0]),
    milliseconds('releaseMs', 'Release', 120, [10, 1000]),
  ],
};
