/**
 * A sound is a function from a take, `{frames, random, scatter}`, to one channel of samples.
 * `random` gives the same numbers for both sides of a stereo sound, and `scatter` different ones.
 * Every decay is the seconds that a level takes to fall by 60 dB.
 */
import {range} from 'lodash-es';
import {FACTORY_RATE_HZ} from '../../src/music/kits/factory';

export const RATE_HZ = FACTORY_RATE_HZ;
const TURN = 2 * Math.PI;
const LOG_60_DB = Math.log(1000);
/** No partial is made above this, so nothing aliases. */
const HIGHEST_HZ = 20000;

export const falling = decay => seconds =>
  Math.exp((-LOG_60_DB * seconds) / decay);

export const noise = ({frames, random}) =>
  new Float64Array(frames).map(() => random() - random());

/** Noise that the two sides only partly share. */
export const wideNoise = ({frames, random, scatter}) =>
  new Float64Array(frames).map(
    () => random() - random() + 0.6 * (scatter() - scatter()),
  );

/** Sparse ticks, as of seeds or snare wires. */
export const crackle =
  ticksPerSecond =>
  ({frames, random}) =>
    new Float64Array(frames).map(() =>
      random() < ticksPerSecond / RATE_HZ ? random() - random() : 0,
    );

/** A sine that starts `extraHz` away from its pitch for each `[extraHz, decay]`, and settles. */
export const sweep =
  (hz, ...glides) =>
  ({frames}) => {
    const offsets = glides.map(([extraHz, decay]) => [extraHz, falling(decay)]);
    let phase = 0;
    return new Float64Array(frames).map((_, frame) => {
      const sample = Math.sin(phase);
      const nowHz = offsets.reduce(
        (sum, [extraHz, fall]) => sum + extraHz * fall(frame / RATE_HZ),
        hz,
      );
      phase += (TURN * nowHz) / RATE_HZ;
      return sample;
    });
  };

const addMode = (samples, [hz, gain, decay, phase = 0]) => {
  const step = (TURN * hz) / RATE_HZ;
  const loss = falling(decay)(1 / RATE_HZ);
  const [pull, drag] = [2 * loss * Math.cos(step), loss * loss];
  const frames = Math.min(samples.length, 2.5 * decay * RATE_HZ);
  let now = gain * Math.sin(phase);
  let before = (gain * Math.sin(phase - step)) / loss;
  for (let frame = 0; frame < frames; frame++) {
    samples[frame] += now;
    const next = pull * now - drag * before;
    before = now;
    now = next;
  }
};

/** A struck body: a ringing sine for each `[hz, gain, decay, phase?]`. */
export const modes =
  (...list) =>
  ({frames}) => {
    const samples = new Float64Array(frames);
    list
      .filter(([hz]) => hz < HIGHEST_HZ)
      .forEach(mode => addMode(samples, mode));
    return samples;
  };

/** Hundreds of unrelated modes, as in a sheet of metal. Decays run from the lowest to the highest. */
export const plate =
  ({count, lowHz, highHz = HIGHEST_HZ, lowDecay, highDecay}) =>
  take =>
    modes(
      ...range(count).map(index => {
        const height = ((index + take.random()) / count) ** 1.4;
        const decay = lowDecay * (highDecay / lowDecay) ** Math.sqrt(height);
        return [
          lowHz + (highHz - lowHz) * height,
          (0.12 + take.random() ** 4) * (1 - height ** 3),
          decay * (0.7 + 0.5 * take.random()),
          TURN * take.random() + 2.4 * take.scatter(),
        ];
      }),
    )(take);

/** Free-running square waves, built from their harmonics. */
export const squares =
  (...pitches) =>
  take =>
    modes(
      ...pitches.flatMap(hz => {
        const phase = TURN * take.random();
        return range(1, HIGHEST_HZ / hz, 2).map(harmonic => [
          hz * harmonic,
          1 / harmonic,
          Infinity,
          phase * harmonic,
        ]);
      }),
    )(take);
