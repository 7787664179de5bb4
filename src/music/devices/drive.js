import {amount, choice, decibels, hertz} from './kinds';

export const DRIVE_SHAPES = ['Soft', 'Tube', 'Hard', 'Fold'];

/** A peak of this level leaves as it came, however hard it is driven. */
export const DRIVE_STEADY_LEVEL = 0.25;

/** How far off centre the tube's curve sits, which gives it even harmonics. */
export const TUBE_BIAS = 0.3;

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
