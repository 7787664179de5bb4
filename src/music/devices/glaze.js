import {FILTER_TYPES} from './filter';
import {
  amount,
  cents,
  choice,
  count,
  decibels,
  grouped,
  hertz,
  milliseconds,
  semitones,
  wholeSemitones,
} from './kinds';

export const WAVES = ['Saw', 'Pulse', 'Triangle', 'Sine'];
export const LFO_SHAPES = ['Sine', 'Ramp', 'Square', 'Random'];
/** Mono starts its envelopes on every note; Legato only when no other key is held. */
export const VOICE_MODES = ['Poly', 'Mono', 'Legato'];

const ATTACK_MS = [0.5, 10000];
const FALL_MS = [5, 20000];

export const GLAZE = {
  name: 'Glaze',
  role: 'instrument',
  summary: 'A two-oscillator synth with FM and unison',
  params: [
    ...grouped('Oscillator 1', [
      choice('osc1Wave', 'Wave 1', WAVES),
      amount('osc1Level', 'Level 1', 1),
      amount('pulseWidth', 'Pulse width', 0.5, [0.05, 0.95]),
      // A sine at oscillator 2's pitch bends this one's phase, whatever oscillator 2's level.
      amount('fm', 'FM', 0),
      amount('fmEnvelope', 'FM envelope', 0),
    ]),
    ...grouped('Oscillator 2', [
      choice('osc2Wave', 'Wave 2', WAVES),
      amount('osc2Level', 'Level 2', 0.7),
      wholeSemitones('osc2Semis', 'Pitch', 0, [-24, 48]),
      cents('osc2Cents', 'Fine', 7, [-50, 50]),
    ]),
    ...grouped('Layers', [
      amount('subLevel', 'Sub', 0),
      amount('noiseLevel', 'Noise', 0),
      count('unison', 'Unison', 1, [1, 4]),
      cents('unisonCents', 'Detune', 14, [0, 50]),
      amount('unisonWidth', 'Width', 0.7),
    ]),
    ...grouped('Filter', [
      choice('filterType', 'Filter type', FILTER_TYPES),
      hertz('cutoffHz', 'Cutoff', 1400),
      amount('resonance', 'Resonance', 0.1),
      semitones('envelopeSemis', 'Envelope', 24, [-72, 72]),
      amount('keyTracking', 'Key follow', 0.5),
      amount('velocityToFilter', 'Velocity tone', 0.3),
    ]),
    ...grouped('Filter envelope', [
      milliseconds('filterAttackMs', 'Filter attack', 2, ATTACK_MS),
      milliseconds('filterDecayMs', 'Filter decay', 1400, FALL_MS),
      amount('filterSustain', 'Filter sustain', 0.2),
      milliseconds('filterReleaseMs', 'Filter release', 400, FALL_MS),
    ]),
    ...grouped('Amp envelope', [
      milliseconds('attackMs', 'Attack', 3, ATTACK_MS),
      milliseconds('decayMs', 'Decay', 800, FALL_MS),
      amount('sustain', 'Sustain', 0.7),
      milliseconds('releaseMs', 'Release', 250, FALL_MS),
    ]),
    ...grouped('LFO', [
      choice('lfoShape', 'LFO shape', LFO_SHAPES),
      hertz('lfoRateHz', 'LFO rate', 5.2, [0.02, 20]),
      cents('lfoCents', 'Vibrato', 0, [0, 200]),
      semitones('lfoFilterSemis', 'Wobble', 0, [0, 48]),
      amount('lfoToLevel', 'Tremolo', 0),
      amount('lfoToPulse', 'Pulse sweep', 0),
    ]),
    ...grouped('Voice', [
      choice('voiceMode', 'Mode', VOICE_MODES),
      {...milliseconds('glideMs', 'Glide', 0, [0, 2000]), curve: 'squared'},
      wholeSemitones('bendSemis', 'Bend range', 2, [0, 24]),
      amount('velocityToLevel', 'Velocity', 0.7),
      decibels('levelDb', 'Level', 0, [-24, 18]),
    ]),
  ],
};
