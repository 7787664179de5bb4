import {
  bandPass,
  bursts,
  chain,
  fade,
  highPass,
  layers,
  lowPass,
  saturate,
  swell,
} from '../shapers';
import {modes, noise, squares, sweep} from '../sources';
import {strike} from '../voices';

/** Six clashing square waves: the metal of a drum machine. */
const metal = squares(207, 301, 373, 519, 547, 803);

const hat = (decay, hold) =>
  chain(
    layers([1, metal, highPass(6500)], [0.12, noise]),
    fade(decay, hold),
    bandPass(8200, 1.6),
    highPass(6500),
  );

const cymbal = ({clangDecay, sizzleDecay, hiss}) =>
  chain(
    layers(
      [0.6, metal, bandPass(3500, 2.5), fade(clangDecay)],
      [
        1,
        metal,
        highPass(5500),
        bandPass(7400, 2),
        bursts([0, 1, 0.25], [0, 0.7, sizzleDecay]),
      ],
      [hiss, noise, bandPass(8500, 0.9), fade(sizzleDecay)],
    ),
    highPass(2600),
    highPass(2000),
  );

const tom = (hz, decay) =>
  layers(
    [1, sweep(hz, [hz * 0.3, decay * 0.6], [hz * 3, 0.008]), fade(decay)],
    [0.035, noise, lowPass(900), fade(decay)],
    [0.08, strike(2000, 0.008)],
  );

export default {
  Kick: [
    -3.5,
    layers(
      [1, sweep(52, [75, 0.07], [260, 0.014]), fade(0.62, 0.06), saturate(1.1)],
      [0.12, strike(1600, 0.008)],
    ),
  ],
  Snare: [
    -4,
    layers(
      [1, modes([178, 1, 0.2], [336, 0.5, 0.11])],
      [0.8, noise, fade(0.26, 0.008), highPass(1900), lowPass(9000, 0.5)],
    ),
    saturate(1.4),
  ],
  Clap: [
    -5,
    noise,
    bursts(
      [0, 1, 0.03],
      [0.01, 0.9, 0.03],
      [0.02, 0.9, 0.03],
      [0.03, 0.8, 0.09],
      [0.03, 0.3, 0.55],
    ),
    bandPass(1120, 1.7),
    highPass(500),
    saturate(1.5),
  ],
  Rim: [
    -8,
    modes([462, 0.8, 0.045], [1690, 1, 0.035]),
    saturate(2.5),
    highPass(350),
  ],
  'Closed hat': [-10, hat(0.075, 0.008)],
  'Open hat': [-12, hat(0.5, 0.2)],
  Maracas: [
    -13,
    noise,
    swell(0.004),
    fade(0.045, 0.03),
    highPass(5600),
    lowPass(14000),
  ],
  Ride: [-13, cymbal({clangDecay: 0.7, sizzleDecay: 1.7, hiss: 0.08})],
  'Low tom': [-6, tom(87, 0.65)],
  'Mid tom': [-6, tom(131, 0.52)],
  'High tom': [-6, tom(185, 0.42)],
  Cymbal: [-9, cymbal({clangDecay: 2.8, sizzleDecay: 2.4, hiss: 0.5})],
  Cowbell: [
    -11,
    squares(547, 803),
    bursts([0, 1, 0.07], [0, 0.4, 0.62]),
    bandPass(900, 2),
    lowPass(5000),
  ],
  Clave: [-11, modes([2480, 1, 0.065])],
  Boom: [
    -6,
    sweep(32.7, [60, 0.09], [200, 0.012]),
    fade(1.6, 0.6),
    saturate(3.2),
    lowPass(1400),
  ],
  Zap: [-9, sweep(70, [5200, 0.075]), fade(0.17, 0.03)],
};
