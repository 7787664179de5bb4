import {
  bandPass,
  bell,
  bursts,
  chain,
  fade,
  highPass,
  layers,
  lowPass,
  room,
  saturate,
  swell,
} from '../shapers';
import {modes, noise, plate, sweep, wideNoise} from '../sources';
import {crash, head, shake, strike} from '../voices';

const hat = (decay, hold) =>
  chain(
    layers(
      [1, plate({count: 260, lowHz: 900, lowDecay: 4, highDecay: 3})],
      [0.45, noise],
    ),
    fade(decay, hold),
    swell(0.0003),
    highPass(6200, 0.9),
    bell(10500, 1.2, 1.6),
    lowPass(16000),
  );

const tom = (hz, decay) =>
  chain(
    layers(
      [1, head({hz, decay, bend: 0.45, ring: 0.35})],
      [0.3, strike(3200, 0.03)],
      [0.12, strike(700, 0.2)],
    ),
    saturate(1.4),
  );

export default {
  Kick: [
    -3.5,
    layers(
      [1, sweep(49, [130, 0.13], [700, 0.018]), fade(0.3, 0.16), saturate(1.7)],
      [0.22, strike(3400, 0.018)],
      [0.1, strike(900, 0.05)],
    ),
  ],
  Snare: [
    -4,
    layers(
      [1, head({hz: 190, decay: 0.22, bend: 0.3, ring: 0.55})],
      [
        0.85,
        wideNoise,
        fade(0.3, 0.025),
        highPass(1100),
        bell(4500, 0.8, 1.6),
        lowPass(11000),
      ],
      [0.6, strike(2200, 0.03)],
    ),
    saturate(1.9),
    room(0.4, 0.16),
  ],
  Clap: [
    -5,
    layers(
      [
        1,
        noise,
        bursts(
          [0, 0.8, 0.022],
          [0.009, 0.7, 0.022],
          [0.019, 0.8, 0.02],
          [0.026, 1, 0.13],
        ),
      ],
      [0.25, wideNoise, bursts([0.026, 1, 0.42])],
    ),
    highPass(750),
    bell(1250, 1.8, 3),
    bell(2600, 2, 1.7),
    lowPass(6500, 0.5),
    saturate(1.6),
    room(0.45, 0.2),
  ],
  Rim: [
    -8,
    layers(
      [
        1,
        modes(
          [235, 0.5, 0.07],
          [492, 1, 0.09],
          [1040, -0.7, 0.06],
          [1730, 0.8, 0.05],
          [2890, -0.3, 0.03],
        ),
      ],
      [0.5, strike(4500, 0.015)],
    ),
    saturate(2),
  ],
  'Closed hat': [-10, hat(0.12, 0.006)],
  'Open hat': [-11, hat(0.9, 0.07)],
  Shaker: [
    -14,
    shake({hz: 7800, rise: 0.005, decay: 0.13, ticksPerSecond: 14000}),
  ],
  Ride: [
    -10,
    layers(
      [
        0.8,
        plate({count: 420, lowHz: 320, lowDecay: 4.8, highDecay: 2.6}),
        highPass(2600, 0.4),
      ],
      [
        0.7,
        plate({
          count: 26,
          lowHz: 2900,
          highHz: 11000,
          lowDecay: 2.2,
          highDecay: 0.7,
        }),
      ],
      [1.7, strike(8000, 0.09)],
    ),
    swell(0.0002),
    lowPass(15000),
  ],
  'Low tom': [-6, tom(82, 0.75)],
  'Mid tom': [-6, tom(110, 0.62)],
  'High tom': [-6, tom(147, 0.5)],
  Crash: [-8, crash(1)],
  Cowbell: [
    -10,
    layers(
      [
        1,
        modes(
          [562, 1, 0.42],
          [846, 0.6, 0.3],
          [1318, -0.5, 0.22],
          [1890, 0.42, 0.2],
          [2470, -0.3, 0.12],
          [3310, 0.22, 0.1],
          [4620, 0.12, 0.07],
        ),
      ],
      [0.3, strike(3000, 0.02)],
    ),
  ],
  Clave: [
    -11,
    layers(
      [1, modes([2350, 1, 0.12], [5900, 0.12, 0.03])],
      [0.2, strike(3500, 0.008)],
    ),
  ],
  Sub: [-6, sweep(43.65, [70, 0.1]), fade(1.1, 0.45), saturate(1.5)],
  Snap: [
    -7,
    layers(
      [
        1,
        noise,
        bursts([0, 0.4, 0.008], [0.003, 1, 0.06]),
        bandPass(2300, 3.5),
      ],
      [0.45, strike(6000, 0.03)],
    ),
    saturate(1.5),
    room(0.35, 0.3),
  ],
};
