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
