/** A shaper is a function from `(samples, take)` to new samples. */
import {range} from 'lodash-es';
import {RATE_HZ, falling} from './sources';

export const peakOf = samples =>
  samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);

const rootEnergyOf = samples =>
  Math.sqrt(samples.reduce((sum, sample) => sum + sample * sample, 0));

const addInto = (sum, samples, gain, delayFrames = 0) => {
  for (let frame = delayFrames; frame < sum.length; frame++) {
    sum[frame] += gain * samples[frame - delayFrames];
  }
  return sum;
};

/** A sound passed through shapers, in order. */
export const chain =
  (sound, ...shapers) =>
  take =>
    shapers.reduce((samples, shape) => shape(samples, take), sound(take));

/** Sounds together, each `[peak, sound, ...shapers]`. */
export const layers =
  (...list) =>
  take =>
    list.reduce((sum, [peak, ...steps]) => {
      const samples = chain(...steps)(take);
      return addInto(sum, samples, peak / peakOf(samples));
    }, new Float64Array(take.frames));

export const envelope = gainAt => samples =>
  samples.map((sample, frame) => sample * gainAt(frame / RATE_HZ));

/** Stays near full level for `hold` seconds, then rounds into its decay. */
export const fade = (decay, hold = 0) => {
  const fall = falling(decay);
  return envelope(seconds => fall(Math.hypot(seconds, hold) - hold));
};

export const swell = rise =>
  envelope(seconds => 1 - Math.exp(-((seconds / rise) ** 2)));

/** Opens once for each `[startSeconds, gain, decay]`. */
export const bursts = (...list) =>
  envelope(seconds =>
    list.reduce(
      (sum, [start, gain, decay]) =>
        seconds < start ? sum : sum + gain * falling(decay)(seconds - start),
      0,
    ),
  );

/** A state-variable filter, whose output is a mix of its low, band and high outputs. */
const filter = (hz, q, lowGain, bandGain, highGain) => samples => {
  const g = Math.tan((Math.PI * hz) / RATE_HZ);
  let bandState = 0;
  let lowState = 0;
  return samples.map(sample => {
    const high =
      (sample - (1 / q + g) * bandState - lowState) / (1 + g / q + g * g);
    const band = g * high + bandState;
    const low = g * band + lowState;
    bandState = g * high + band;
    lowState = g * band + low;
    return lowGain * low + (bandGain * band) / q + highGain * high;
  });
};

export const lowPass = (hz, q = 0.7) => filter(hz, q, 1, 0, 0);
export const bandPass = (hz, q) => filter(hz, q, 0, 1, 0);
export const highPass = (hz, q = 0.7) => filter(hz, q, 0, 0, 1);
export const bell = (hz, q, gain) => filter(hz, q, 1, gain, 1);

/** For low or noisy sounds only: the harmonics of a high tone would alias. */
export const saturate = drive => samples => {
  const gain = drive / peakOf(samples);
  return samples.map(sample => Math.tanh(gain * sample));
};

const ECHOES_PER_SECOND = 1200;
const FIRST_ECHO_SECONDS = 0.007;

/** Adds a small room: scattered echoes, with `level` times the dry sound's energy as amplitude. */
export const room =
  (decay, level) =>
  (samples, {scatter}) => {
    const echoes = range(decay * ECHOES_PER_SECOND).reduce((sum, index) => {
      const seconds = (index + scatter()) / ECHOES_PER_SECOND;
      return addInto(
        sum,
        samples,
        Math.sign(scatter() - 0.5) * falling(decay)(seconds),
        Math.round((FIRST_ECHO_SECONDS + seconds) * RATE_HZ),
      );
    }, new Float64Array(samples.length));
    const wet = lowPass(6000)(highPass(220)(echoes));
    const gain = (level * rootEnergyOf(samples)) / rootEnergyOf(echoes);
    return addInto(samples.slice(), wet, gain);
  };
