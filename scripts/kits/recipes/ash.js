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
import {crackle, modes, noise, plate, sweep, wideNoise} from '../sources';
import {crash, head, shake, strike} from '../voices';

/** The room, and the worn tape that it was recorded to. */
const dusty = (sound, roomLevel) =>
  chain(sound, room(0.42, roomLevel), saturate(1.7), lowPass(8500));

const snare = ({hz, ring, crack}) =>
  dusty(
    layers(
      [1, head({hz, decay: 0.26, bend: 0.14, ring: 0.9})],
      [
        ring,
        modes(
          [hz * 2.43, 1, 0.5],
          [hz * 3.71, 0.7, 0.42],
          [hz * 5.2, 0.5, 0.3],
        ),
      ],
      [
        0.95,
        crackle(9000),
        swell(0.0015),
        fade(0.36, 0.015),
        bandPass(3300, 0.5),
      ],
      [crack, strike(1700, 0.035)],
    ),
    0.35,
  );

const hat = (decay, hold) =>
  chain(
    layers(
      [1, plate({count: 340, lowHz: 340, lowDecay: 3, highDecay: 2.4})],
      [0.6, crackle(7000)],
    ),
    fade(decay, hold),
    swell(0.0004),
    highPass(3600, 0.4),
    bell(7000, 1.5, 1.6),
    lowPass(10000),
    room(0.3, 0.25),
  );

const tom = (hz, decay) =>
  dusty(
    layers(
      [1, head({hz, decay, bend: 0.2, ring: 0.7})],
      [0.4, strike(1900, 0.04)],
      [0.16, strike(500, 0.3)],
    ),
    0.3,
  );

export default {
  Kick: [
    -3.5,
    dusty(
      layers(
        [1, sweep(56, [85, 0.1]), fade(0.26, 0.05)],
        [0.4, head({hz: 96, decay: 0.16, bend: 0.4, ring: 1})],
        [0.3, strike(2200, 0.025)],
        [0.2, strike(380, 0.12)],
      ),
      0.3,
    ),
  ],
  Snare: [-4, snare({hz: 172, ring: 0.1, crack: 0.6})],
  Clap: [
    -5.5,
    dusty(
      layers(
        [0.8, noise, bursts([0, 1, 0.05]), bandPass(950, 2.2)],
        [0.8, wideNoise, bursts([0.011, 1, 0.05]), bandPass(1750, 2)],
        [1, wideNoise, bursts([0.021, 1, 0.1]), bandPass(1300, 1.2)],
      ),
      0.5,
    ),
  ],
  'Side stick': [
    -8,
    dusty(
      layers(
        [
          1,
          modes(
            [410, 0.7, 0.07],
            [790, 1, 0.06],
            [1420, -0.8, 0.045],
            [2260, 0.6, 0.03],
          ),
        ],
        [0.6, strike(2800, 0.02)],
        [0.07, crackle(5000), fade(0.16), bandPass(3500, 0.7)],
      ),
      0.3,
    ),
  ],
  'Closed hat': [-11, hat(0.14, 0.004)],
  'Open hat': [-12, hat(1.4, 0.06)],
  Cabasa: [
    -14,
    shake({hz: 5600, rise: 0.004, decay: 0.16, ticksPerSecond: 4000}),
    lowPass(10000),
  ],
  Ride: [
    -10,
    layers(
      [
        0.9,
        plate({
          count: 480,
          lowHz: 260,
          highHz: 15000,
          lowDecay: 4.4,
          highDecay: 2.2,
        }),
        highPass(1500, 0.4),
      ],
      [
        0.6,
        plate({
          count: 18,
          lowHz: 2300,
          highHz: 7800,
          lowDecay: 2.4,
          highDecay: 0.9,
        }),
      ],
      [1.8, strike(6000, 0.08)],
    ),
    swell(0.0002),
    lowPass(9000),
  ],
  'Floor tom': [-6, tom(73, 0.9)],
  'Mid tom': [-6, tom(104, 0.72)],
  'High tom': [-6, tom(139, 0.6)],
  Crash: [-8.5, crash(0.72)],
  Cowbell: [
    -10,
    layers(
      [
        1,
        modes(
          [478, 1, 0.3],
          [702, 0.5, 0.2],
          [1075, -0.7, 0.18],
          [1610, 0.5, 0.14],
          [2210, -0.35, 0.1],
          [3020, 0.2, 0.06],
        ),
      ],
      [0.4, strike(2200, 0.025)],
    ),
    saturate(1.6),
    lowPass(7000),
  ],
  Sticks: [
    -10,
    layers(
      [
        1,
        modes(
          [1480, 0.6, 0.06],
          [2130, 1, 0.07],
          [3270, -0.7, 0.04],
          [4710, 0.4, 0.025],
        ),
      ],
      [0.5, strike(3500, 0.014)],
    ),
  ],
  Thump: [
    -5,
    layers(
      [1, head({hz: 46, decay: 0.85, bend: 0.3, ring: 0.4})],
      [0.12, strike(500, 0.05)],
    ),
    saturate(1.8),
  ],
  Rimshot: [-4, snare({hz: 218, ring: 0.45, crack: 1.3})],
};
