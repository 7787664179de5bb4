/** The parts that Glaze's presets are put together from. Each gives a few parameter values. */
import {FILTER_TYPES} from '../../filter';
import {LFO_SHAPES, VOICE_MODES, WAVES} from '../../glaze';

export const osc1 = (wave, osc1Level = 1) => ({
  osc1Wave: WAVES.indexOf(wave),
  osc1Level,
});

export const osc2 = (wave, osc2Level, osc2Semis = 0, osc2Cents = 0) => ({
  osc2Wave: WAVES.indexOf(wave),
  osc2Level,
  osc2Semis,
  osc2Cents,
});

/** One oscillator alone. */
export const only = wave => ({...osc1(wave), osc2Level: 0});

export const fm = (steady, fmEnvelope) => ({fm: steady, fmEnvelope});

export const unison = (voices, unisonCents, unisonWidth) => ({
  unison: voices,
  unisonCents,
  unisonWidth,
});

export const filter = (type, cutoffHz, resonance, envelopeSemis) => ({
  filterType: FILTER_TYPES.indexOf(type),
  cutoffHz,
  resonance,
  envelopeSemis,
});

export const sweep = (attackMs, decayMs, sustain, releaseMs) => ({
  filterAttackMs: attackMs,
  filterDecayMs: decayMs,
  filterSustain: sustain,
  filterReleaseMs: releaseMs,
});

export const amp = (attackMs, decayMs, sustain, releaseMs) => ({
  attackMs,
  decayMs,
  sustain,
  releaseMs,
});

export const lfo = (shape, lfoRateHz, depths) => ({
  lfoShape: LFO_SHAPES.indexOf(shape),
  lfoRateHz,
  ...depths,
});

export const voice = (mode, glideMs) => ({
  voiceMode: VOICE_MODES.indexOf(mode),
  glideMs,
});

/** `levelDb` brings it to the loudness of the others. */
export const preset = (name, levelDb, ...parts) => ({
  name,
  params: Object.assign({levelDb}, ...parts),
});
