/** A key is anything with `scaleRoot` (0 is C) and `scaleName` (null for none), such as the project. */
import {range} from 'lodash-es';
import {Midi, ScaleType} from 'tonal';

export const OCTAVE_SEMIS = 12;
export const MIDDLE_C = 60;
export const ALL_PITCHES = range(128);

/** `{name, label, shortLabel, steps}`, where `steps` are semitones above the root. */
export const SCALES = [
  ['major', 'Major', 'maj'],
  ['minor', 'Minor', 'min'],
  ['dorian', 'Dorian', 'dor'],
  ['phrygian', 'Phrygian', 'phr'],
  ['lydian', 'Lydian', 'lyd'],
  ['mixolydian', 'Mixolydian', 'mix'],
  ['locrian', 'Locrian', 'loc'],
  ['harmonic minor', 'Harmonic minor', 'harm'],
  ['melodic minor', 'Melodic minor', 'mel'],
  ['major pentatonic', 'Major pentatonic', 'maj pent'],
  ['minor pentatonic', 'Minor pentatonic', 'min pent'],
  ['blues', 'Blues', 'blues'],
  ['whole tone', 'Whole tone', 'whole'],
  ['diminished', 'Diminished', 'dim'],
  ['phrygian dominant', 'Phrygian dominant', 'phr dom'],
  ['hungarian minor', 'Hungarian minor', 'hung'],
  ['hirajoshi', 'Hirajoshi', 'hira'],
  ['in-sen', 'In-sen', 'in-sen'],
].map(([name, label, shortLabel]) => ({
  name,
  label,
  shortLabel,
  steps: Midi.pcset(ScaleType.get(name).chroma),
}));

/** Pitch 60 is C4. */
export const noteName = pitch => Midi.midiToNoteName(pitch, {sharps: true});

export const ROOT_NAMES = range(OCTAVE_SEMIS).map(pitch =>
  Midi.midiToNoteName(pitch, {sharps: true, pitchClass: true}),
);

export const isBlackKey = pitch => ROOT_NAMES[pitch % OCTAVE_SEMIS].length > 1;

/** Undefined when the key has no scale. */
export const scaleOf = ({scaleName}) =>
  SCALES.find(({name}) => name === scaleName);

const stepAboveRoot = (pitch, {scaleRoot}) =>
  (pitch + OCTAVE_SEMIS - scaleRoot) % OCTAVE_SEMIS;

export const isRoot = (pitch, key) => stepAboveRoot(pitch, key) === 0;

/** With no scale, every pitch is in. */
export const isInScale = (pitch, key) =>
  scaleOf(key)?.steps.includes(stepAboveRoot(pitch, key)) ?? true;

/** From low to high. */
export const scalePitches = key =>
  ALL_PITCHES.filter(pitch => isInScale(pitch, key));
