/** Parts that several kits' drums are made of. */
import {bandPass, chain, fade, highPass, layers, swell} from './shapers';
import {crackle, noise, sweep} from './sources';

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
