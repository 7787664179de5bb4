/** Makes and measures test signals. */
import {gainToDb} from '../../src/music/params/decibels';
import {seededRandom} from '../../src/music/random';

const RATE_HZ = 48000;

export const signal = (frames, sampleAt) =>
  new Float32Array(frames).map((_, frame) => sampleAt(frame));

export const sine = (hz, frames, {rateHz = RATE_HZ, level = 0.5} = {}) =>
  signal(
    frames,
    frame => level * Math.sin((2 * Math.PI * hz * frame) / rateHz),
  );

export const noise = (frames, seed = 1) => {
  const random = seededRandom(seed);
  return signal(frames, () => random() - 0.5);
};

export const peakOf = samples =>
  samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);

export const rmsDb = samples =>
  gainToDb(
    samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length,
  ) / 2;

/** Beyond the end of `expected`, silence is expected. */
export const largestDifference = (samples, expected) =>
  peakOf(samples.map((sample, frame) => sample - (expected[frame] ?? 0)));

/** A click shows as a large step between neighbouring frames. */
export const largestStep = samples =>
  largestDifference(samples.subarray(1), samples);

/** The first frame that sounds, and the one after the last. */
export const soundingSpan = samples => [
  samples.findIndex(sample => sample !== 0),
  samples.findLastIndex(sample => sample !== 0) + 1,
];

export const joined = (...pieces) =>
  Float32Array.from(pieces.flatMap(piece => [...piece]));

/** Fits a sine of a known pitch: gives its `level`, and all else as `restDb` below it. */
export const toneIn = (samples, hz, rateHz = RATE_HZ) => {
  const [sines, cosines] = [Math.sin, Math.cos].map(wave =>
    Float64Array.from(samples, (_, frame) =>
      wave((2 * Math.PI * hz * frame) / rateHz),
    ),
  );
  const dot = (a, b) => a.reduce((sum, value, at) => sum + value * b[at], 0);
  const [ss, sc, cc] = [
    dot(sines, sines),
    dot(sines, cosines),
    dot(cosines, cosines),
  ];
  const [xs, xc] = [dot(samples, sines), dot(samples, cosines)];
  const a = (xs * cc - xc * sc) / (ss * cc - sc * sc);
  const b = (xc * ss - xs * sc) / (ss * cc - sc * sc);
  const tone = sines.map((value, at) => a * value + b * cosines[at]);
  return {
    level: Math.hypot(a, b),
    restDb: rmsDb(tone.map((value, at) => samples[at] - value)) - rmsDb(tone),
  };
};
