import {amount, choice, hertz, semitones} from './kinds';

/** The numbers are slopes, in dB an octave. Glaze has the same filter. */
export const FILTER_TYPES = ['Low 12', 'Low 24', 'Band', 'High'];

/** Full resonance doubles Q this many times. */
export const RESONANCE_OCTAVES = 4;

/** No filter is tuned above this share of the sample rate. */
export const HIGHEST_CUTOFF_SHARE = 0.47;

export const FILTER = {
  name: 'Filter',
  role: 'effect',
  summary: 'Resonant, with a sweep of its own',
  params: [
    choice('filterType', 'Type', FILTER_TYPES),
    hertz('cutoffHz', 'Cutoff', 2000),
    amount('resonance', 'Resonance', 0.2),
    semitones('sweepSemis', 'Sweep', 0, [0, 48]),
    hertz('sweepRateHz', 'Rate', 0.5, [0.02, 20]),
  ],
};
