import {param} from '../params/spec';

export const VELOCITY = param({
  key: 'velocity',
  name: 'Velocity',
  min: 1,
  max: 127,
  defaultValue: 100,
  curve: 'stepped',
});

/** What can be drawn or set for each note. A key is the note's field. */
export const NOTE_FIELDS = [
  VELOCITY,
  param({
    key: 'chance',
    name: 'Chance',
    min: 0,
    max: 1,
    defaultValue: 1,
    unit: 'percent',
  }),
  param({
    key: 'ratchet',
    name: 'Ratchet',
    min: 1,
    max: 8,
    defaultValue: 1,
    curve: 'stepped',
    unit: '×',
  }),
];

/** A note's expression until a finger moves it. */
export const RESTING_EXPRESSION = {bend: 0, pressure: 0, slide: 0.5};
export const EXPRESSION_KEYS = Object.keys(RESTING_EXPRESSION);

/** Whether a curve of expression ever leaves its rest. MIDI cannot send an exact middle. */
export const isExpressive = (key, values) =>
  values.some(value => Math.abs(value - RESTING_EXPRESSION[key]) > 0.005);
