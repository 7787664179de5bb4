/** Parts that several kits' drums are made of. */
import {
  bandPass,
  chain,
  fade,
  highPass,
  layers,
  lowPass,
  swell,
} from './shapers';
import {crackle, noise, plate, sweep, wideNoise} from './sources';

/** The tick of a stick, a beater or a finger. */
export const strike = (hz, decay) =>
  chain(noise, fade(decay), bandPass(hz, 0.8));

/** The overtones of a round drumhead, as multiples of its pitch. */
const HEAD_RATIOS = [1.59, 2.14, 2.3, 2.65, 2.92, 3.5, 4.06, 4.83];

/** A drumhead, which starts sharp by the share `bend` and slackens. `ring` is its overtones' level. */
export const head = ({hz, decay, bend, ring}) => {
  const partial = ratio => sweep(hz * ratio, [hz * ratio * bend, decay * 0.5]);
  return layers(
    [1, partial(1), fade(decay, 0.01)],
    ...HEAD_RATIOS.map((ratio, index) => [
      (ring * (-1) ** index) / ratio,
      partial(ratio),
      fade(decay / ratio),
    ]),
  );
};

/** Seeds or beads thrown against a shell. */
export const shake = ({hz, rise, decay, ticksPerSecond}) =>
  chain(
    crackle(ticksPerSecond),
    swell(rise),
    fade(decay, rise),
    highPass(hz / 2),
    bandPass(hz, 1.1),
  );

/** A cymbal struck on its edge, whose shimmer blooms after the clang. `pitch` scales it all. */
export const crash = pitch =>
  chain(
    layers(
      [
        0.7,
        plate({
          count: 300,
          lowHz: 330 * pitch,
          highHz: 9000 * pitch,
          lowDecay: 2.8,
          highDecay: 2.2,
        }),
      ],
      [
        1,
        plate({
          count: 700,
          lowHz: 2600 * pitch,
          highHz: 20000 * pitch,
          lowDecay: 4.4,
          highDecay: 2.5,
        }),
        swell(0.018 / pitch),
      ],
      [0.5, wideNoise, fade(2.2), bandPass(6500 * pitch, 0.5)],
      [0.7, strike(3500 * pitch, 0.16)],
    ),
    swell(0.0003),
    highPass(700 * pitch, 0.5),
    lowPass(14000 * pitch),
  );
