import {BASSES} from './basses';
import {KEYS} from './keys';
import {LEADS} from './leads';
import {PADS} from './pads';
import {PLUCKS} from './plucks';

export const GLAZE_PRESETS = Object.entries({
  Keys: KEYS,
  Bass: BASSES,
  Pad: PADS,
  Lead: LEADS,
  Pluck: PLUCKS,
}).flatMap(([category, presets]) =>
  presets.map(preset => ({...preset, category})),
);

export const glazePreset = name =>
  GLAZE_PRESETS.find(preset => preset.name === name);
