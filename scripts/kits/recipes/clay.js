import {range} from 'lodash-es';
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
import {head, shake, strike} from '../voices';

const woodenBox = plate({
  count: 40,
  lowHz: 160,
  highHz: 3200,
  lowDecay: 0.16,
  highDecay: 0.03,
});

const handDrum = (hz, decay) =>
  layers(
    [1, head({hz, decay, bend: 0.05, ring: 0.5})],
    [0.3, strike(hz * 7, 0.025)],
    [0.15, modes([hz * 0.48, 1, 0.12])],
  );

const jingles = (...shakes) =>
  chain(
    layers(
      [
        1,
        plate({
          count: 70,
          lowHz: 4600,
          highHz: 16000,
          lowDecay: 6,
          highDecay: 4,
        }),
      ],
      [0.5, crackle(5000)],
    ),
    bursts(...shakes),
    highPass(4500),
  );

/** A stick drawn over ridges, faster and harder toward the end. */
const scrape = bursts(
  ...range(22).map(ridge => [
    0.017 * ridge - 0.0002 * ridge ** 2,
    0.6 + ridge / 50,
    0.014,
  ]),
);

export default {
  Cajon: [
    -3.5,
    layers(
      [1, sweep(68, [45, 0.07]), fade(0.33, 0.03)],
      [0.4, woodenBox, swell(0.0006), lowPass(1200)],
      [0.05, crackle(4000), fade(0.12), bandPass(3800, 0.8)],
      [0.16, strike(2600, 0.02)],
    ),
    saturate(1.4),
  ],
  'Cajon slap': [
    -4.5,
    layers(
      [1, woodenBox, swell(0.0003)],
      [0.3, modes([118, 1, 0.14])],
      [0.7, crackle(6000), fade(0.22), bandPass(4200, 0.7)],
    ),
    saturate(2),
  ],
  Hands: [
    -5.5,
    layers(
      [1, noise, bursts([0, 1, 0.06]), bandPass(1500, 2.4)],
      [0.8, wideNoise, bursts([0.008, 1, 0.07]), bandPass(820, 3)],
      [0.7, wideNoise, bursts([0.017, 1, 0.05]), bandPass(2300, 1.8)],
    ),
    saturate(1.6),
    room(0.42, 0.4),
  ],
  'Wood block': [
    -9,
    layers(
      [
        1,
        modes(
          [880, 1, 0.13],
          [1395, 0.3, 0.06],
          [2410, -0.3, 0.04],
          [3720, 0.12, 0.02],
        ),
      ],
      [0.25, strike(3000, 0.01)],
    ),
  ],
  Tambourine: [-10, jingles([0, 1, 0.1], [0.011, 0.45, 0.33])],
  Jingles: [-11, jingles([0, 1, 0.2], [0.014, 0.6, 0.5], [0.03, 0.4, 0.9])],
  Caxixi: [
    -13,
    shake({hz: 4600, rise: 0.003, decay: 0.18, ticksPerSecond: 1800}),
    bell(2700, 4, 2),
  ],
  Triangle: [
    -15,
    layers(
      [
        1,
        modes(
          [1568, 0.3, 2.8],
          [3990, 0.6, 2.7],
          [4003, 0.3, 2.7],
          [6320, -0.8, 2.4],
          [7710, 1, 2.3],
          [7729, -0.4, 2.2],
          [9860, 0.7, 1.9],
          [12140, -0.5, 1.5],
          [14580, 0.3, 1.1],
        ),
      ],
      [0.9, strike(9000, 0.03)],
    ),
  ],
  Tumba: [-6, handDrum(147, 0.58)],
  Conga: [-6, handDrum(220, 0.45)],
  Bongo: [-6.5, handDrum(415, 0.22)],
  Gong: [
    -8,
    layers(
      [
        1,
        plate({
          count: 36,
          lowHz: 98,
          highHz: 1300,
          lowDecay: 4.6,
          highDecay: 3.4,
        }),
        swell(0.002),
      ],
      [
        0.7,
        plate({
          count: 260,
          lowHz: 600,
          highHz: 4200,
          lowDecay: 4.2,
          highDecay: 3,
        }),
        swell(0.16),
      ],
      [
        0.45,
        plate({
          count: 380,
          lowHz: 2400,
          highHz: 12000,
          lowDecay: 3.6,
          highDecay: 2,
        }),
        swell(0.35),
      ],
      [0.3, strike(700, 0.06)],
    ),
  ],
  Agogo: [
    -11,
    layers(
      [
        1,
        modes(
          [932, 1, 0.58],
          [2150, 0.55, 0.36],
          [2610, -0.3, 0.3],
          [3890, 0.3, 0.2],
          [5480, -0.15, 0.1],
        ),
      ],
      [0.2, strike(4500, 0.012)],
    ),
  ],
  Clave: [
    -11,
    layers(
      [1, modes([1975, 1, 0.18], [1190, 0.15, 0.04], [5240, 0.15, 0.04])],
      [0.2, strike(3000, 0.008)],
    ),
  ],
  Udu: [
    -5,
    layers(
      [1, sweep(84, [-30, 0.7]), swell(0.003), fade(0.62, 0.14)],
      [0.12, modes([910, 1, 0.09], [1480, 0.7, 0.07], [2350, 0.4, 0.05])],
    ),
  ],
  Guiro: [
    -10,
    noise,
    scrape,
    bandPass(2500, 2),
    bell(1150, 7, 5),
    bell(3900, 6, 2.5),
  ],
};
