/** A picture for each section of Glaze's panel. Phases count whole cycles. */
import {range, sum} from 'lodash-es';
import {filterPicture} from './spectra';
import {trace} from './trace';

const CYCLES = 3;
/** Keeps a wave's jumps off the edges of the picture. */
const START_PHASE = 0.25;

const within = phase => phase - Math.floor(phase);
const sine = phase => Math.sin(2 * Math.PI * phase);
const ramp = phase => 2 * within(phase) - 1;
const pulse = (phase, width = 0.5) => (within(phase) < width ? 1 : -1);
const triangle = phase => 1 - 2 * Math.abs(ramp(phase));
const scatter = step => ramp(Math.sin(step + 1) * 9973);

const WAVE_SHAPES = [ramp, pulse, triangle, sine];
const LFO_SHAPES = [sine, ramp, pulse, phase => scatter(Math.floor(phase))];

const traceWave = levelAt => trace(x => 0.5 + 0.38 * levelAt(x));

const wavePicture = (title, levelAt, fields) => ({
  title,
  curve: traceWave(levelAt),
  baseline: 0.5,
  rows: [{at: 0.5}],
  ...fields,
});

const second = ({osc2Wave, osc2Semis, osc2Cents, pulseWidth}, phase) =>
  WAVE_SHAPES[osc2Wave](
    START_PHASE + phase * 2 ** ((osc2Semis + osc2Cents / 100) / 12),
    pulseWidth,
  );

const first = (values, phase) =>
  WAVE_SHAPES[values.osc1Wave](
    START_PHASE + phase + values.fm * second(values, phase),
    values.pulseWidth,
  );

const layersPicture = values => {
  const {osc1Level, osc2Level, subLevel, noiseLevel, unison, unisonCents} =
    values;
  const total = Math.max(1, osc1Level + osc2Level + subLevel + noiseLevel);
  const mixAt = phase =>
    (osc1Level * first(values, phase) +
      osc2Level * second(values, phase) +
      subLevel * sine(phase / 2) +
      noiseLevel * scatter(Math.floor(phase * 32))) /
    total;
  return wavePicture('All the layers together', x => mixAt(x * CYCLES), {
    ghosts: range(1, unison).map(voice =>
      traceWave(x => mixAt(x * CYCLES + (voice * unisonCents) / 400)),
    ),
  });
};

/** Time is drawn by its root, so that a click and a long swell can be read in one picture. */
const envelopePicture = (attackMs, decayMs, sustain, releaseMs) => {
  const widths = [attackMs, decayMs, 400, releaseMs].map(Math.sqrt);
  const ends = range(5).map(
    stage => 0.04 + (0.92 * sum(widths.slice(0, stage))) / sum(widths),
  );
  const levels = [0, 1, sustain, sustain, 0];
  return {
    title: 'The envelope of one note',
    curve: ends.map((x, stage) => ({x, y: 0.16 + 0.72 * levels[stage]})),
    baseline: 0.16,
    columns: [{at: ends[1]}, {at: ends[2]}, {at: ends[3], label: 'Key up'}],
  };
};

const SECTIONS = {
  'Oscillator 1': values =>
    wavePicture(
      'The first wave',
      x => values.osc1Level * first(values, x * CYCLES),
    ),
  'Oscillator 2': values =>
    wavePicture(
      'The second wave',
      x => values.osc2Level * second(values, x * CYCLES),
    ),
  Layers: layersPicture,
  Filter: (values, rateHz) =>
    filterPicture(values, rateHz, [values.envelopeSemis]),
  'Filter envelope': values =>
    envelopePicture(
      values.filterAttackMs,
      values.filterDecayMs,
      values.filterSustain,
      values.filterReleaseMs,
    ),
  'Amp envelope': values =>
    envelopePicture(
      values.attackMs,
      values.decayMs,
      values.sustain,
      values.releaseMs,
    ),
  LFO: ({lfoShape, lfoRateHz}) =>
    wavePicture(
      'One second of the LFO',
      x => LFO_SHAPES[lfoShape](x * lfoRateHz),
      {
        columns: [{at: 0.5, label: '0.5 s'}],
      },
    ),
  Voice: ({glideMs}) => ({
    title: 'The glide from one note to the next',
    curve: [
      {x: 0, y: 0.25},
      {x: 0.2, y: 0.25},
      {x: 0.2 + glideMs / 2800, y: 0.8},
      {x: 1, y: 0.8},
    ],
    baseline: 0,
    columns: [
      {at: 0.2, label: 'Next note'},
      {at: 0.2 + 1000 / 2800, label: '1 s'},
    ],
  }),
};

export const glazePicture = (values, rateHz, group) =>
  SECTIONS[group](values, rateHz);
