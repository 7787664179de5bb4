import {amount, choice, decibels, hertz} from './kinds';

export const DRIVE_SHAPES = ['Soft', 'Tube', 'Hard', 'Fold'];

export const DRIVE = {
  name: 'Drive',
  role: 'effect',
  summary: 'Oversampled, from warmth to fuzz',
  params: [
    choice('shape', 'Shape', DRIVE_SHAPES),
    decibels('driveDb', 'Drive', 12, [0, 36]),
    hertz('toneHz', 'Tone', 12000, [500, 20000]),
    decibels('outputDb', 'Output', 0, [-24, 12]),
    amount('mix', 'Mix', 1),
  ],
};
