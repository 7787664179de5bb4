import {amount, hertz, milliseconds} from './kinds';

/** At full depth the delay swings each way by this share of itself, up to this long. */
export const CHORUS_SWING = {share: 0.8, ms: 5};

export const CHORUS = {
  name: 'Chorus',
  role: 'effect',
  summary: 'Thickens and widens, or flanges',
  params: [
    hertz('rateHz', 'Rate', 0.6, [0.02, 8]),
    amount('depth', 'Depth', 0.4),
    milliseconds('delayMs', 'Delay', 12, [1, 30]),
    amount('feedback', 'Feedback', 0, [0, 0.9]),
    amount('width', 'Width', 1),
    amount('mix', 'Mix', 0.5),
  ],
};
