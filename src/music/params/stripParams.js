import {param} from './spec';

/** A fader this low is silence. */
export const SILENT_DB = -70;

export const PAN = param({
  key: 'pan',
  name: 'Pan',
  min: -1,
  max: 1,
  defaultValue: 0,
  unit: 'pan',
});

const send = (key, name) =>
  param({
    key,
    name,
    min: 0,
    max: 1,
    defaultValue: 0,
    curve: 'squared',
    unit: 'gain',
  });

export const SENDS = [
  send('delaySend', 'Delay send'),
  send('reverbSend', 'Reverb send'),
];

export const STRIP_PARAMS = [
  param({
    key: 'volumeDb',
    name: 'Volume',
    min: SILENT_DB,
    max: 6,
    defaultValue: 0,
    curve: 'fader',
    unit: 'dB',
  }),
  PAN,
  ...SENDS,
];
