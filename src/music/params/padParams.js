import {param} from './spec';
import {PAN, SENDS, SILENT_DB} from './stripParams';

/** `path` is where the value lives in a pad. */
export const PAD_PARAMS = [
  ...[
    param({
      key: 'pitchSemis',
      name: 'Pitch',
      min: -24,
      max: 24,
      defaultValue: 0,
      unit: 'st',
    }),
    param({
      key: 'gainDb',
      name: 'Gain',
      min: SILENT_DB,
      max: 12,
      defaultValue: 0,
      curve: 'fader',
      unit: 'dB',
    }),
    PAN,
    param({
      key: 'attackMs',
      name: 'Attack',
      min: 0,
      max: 2000,
      defaultValue: 0,
      curve: 'squared',
      unit: 'ms',
    }),
    param({
      key: 'releaseMs',
      name: 'Release',
      min: 5,
      max: 5000,
      defaultValue: 30,
      curve: 'log',
      unit: 'ms',
    }),
  ].map(spec => ({...spec, path: [spec.key]})),
  ...[
    param({
      key: 'filterHz',
      name: 'Filter',
      min: 20,
      max: 20000,
      defaultValue: 20000,
      curve: 'log',
      unit: 'Hz',
    }),
    param({
      key: 'drive',
      name: 'Drive',
      min: 0,
      max: 1,
      defaultValue: 0,
      unit: 'percent',
    }),
    ...SENDS,
  ].map(spec => ({...spec, path: ['fx', spec.key]})),
];
