import {range} from 'lodash-es';
import {param} from './spec';

const CONTROLLER_NAMES = {
  1: 'Mod wheel',
  2: 'Breath',
  7: 'Channel volume',
  10: 'Channel pan',
  11: 'Expression',
  64: 'Sustain',
  71: 'Resonance',
  74: 'Brightness',
};

const CONTROLLER_DEFAULTS = {7: 100, 10: 64, 11: 127, 71: 64, 74: 64};

const sevenBit = (key, name, defaultValue = 0) =>
  param({key, name, min: 0, max: 127, defaultValue});

/** MIDI controllers that drive a track's instrument: 0 to 127 by number, then bend and pressure. */
export const CONTROLLER_PARAMS = [
  ...range(128).map(cc =>
    sevenBit(
      `cc${cc}`,
      CONTROLLER_NAMES[cc] ?? `CC ${cc}`,
      CONTROLLER_DEFAULTS[cc],
    ),
  ),
  param({
    key: 'bend',
    name: 'Pitch bend',
    min: -1,
    max: 1,
    defaultValue: 0,
    unit: 'percent',
  }),
  sevenBit('pressure', 'Pressure'),
];
