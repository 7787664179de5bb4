import {amount, choice, hertz} from './kinds';

/** The time between echoes, in quarter notes. T is a triplet and D is dotted. */
export const DELAY_TIMES = [
  {name: '1/32', quarters: 1 / 8},
  {name: '1/16', quarters: 1 / 4},
  {name: '1/8T', quarters: 1 / 3},
  {name: '1/16D', quarters: 3 / 8},
  {name: '1/8', quarters: 1 / 2},
  {name: '1/4T', quarters: 2 / 3},
  {name: '1/8D', quarters: 3 / 4},
  {name: '1/4', quarters: 1},
  {name: '1/4D', quarters: 3 / 2},
  {name: '1/2', quarters: 2},
];

const TIME_NAMES = DELAY_TIMES.map(({name}) => name);

export const DELAY = {
  name: 'Delay',
  role: 'effect',
  summary: 'Stereo echoes in time with the song',
  params: [
    choice('time', 'Time', TIME_NAMES, TIME_NAMES.indexOf('1/8D')),
    amount('feedback', 'Feedback', 0.35, [0, 0.95]),
    amount('pingPong', 'Ping-pong', 0.7),
    hertz('lowCutHz', 'Low cut', 160, [20, 2000]),
    hertz('highCutHz', 'High cut', 6000, [500, 20000]),
    amount('mix', 'Mix', 0.25),
  ],
};
