import {minBy, uniq} from 'lodash-es';
import {MAX_PADS} from '../limits';
import {makePad} from '../song/records';

const HATS = {chokeGroup: 1};

/** The factory sound nearest each General MIDI 2 drum, with the pad settings that bring it closer. */
const DRUMS = {
  27: ['ember-zap'],
  28: ['clay-cajon-slap'],
  29: ['clay-guiro', {pitchSemis: 7}],
  30: ['clay-guiro', {pitchSemis: 5, reverse: true}],
  31: ['ash-sticks'],
  32: ['ember-rim', {pitchSemis: 7}],
  33: ['clay-wood-block', {pitchSemis: 5}],
  34: ['clay-agogo', {pitchSemis: 12}],
  35: ['ash-kick'],
  36: ['foundry-kick'],
  37: ['ash-side-stick'],
  38: ['foundry-snare'],
  39: ['foundry-clap'],
  40: ['ash-snare'],
  41: ['foundry-low-tom', {pitchSemis: -4}],
  42: ['foundry-closed-hat', HATS],
  43: ['foundry-low-tom', {pitchSemis: -2}],
  44: ['ash-closed-hat', HATS],
  45: ['foundry-low-tom'],
  46: ['foundry-open-hat', HATS],
  47: ['foundry-mid-tom'],
  48: ['foundry-mid-tom', {pitchSemis: 3}],
  49: ['foundry-crash'],
  50: ['foundry-high-tom'],
  51: ['foundry-ride'],
  52: ['clay-gong', {pitchSemis: 12}],
  53: ['ash-ride', {pitchSemis: 4}],
  54: ['clay-tambourine'],
  55: ['foundry-crash', {pitchSemis: 7}],
  56: ['foundry-cowbell'],
  57: ['ash-crash'],
  58: ['clay-guiro', {pitchSemis: -7}],
  59: ['ash-ride'],
  60: ['clay-bongo'],
  61: ['clay-bongo', {pitchSemis: -5}],
  62: ['clay-conga', {pitchSemis: 2, endFrac: 0.2}],
  63: ['clay-conga'],
  64: ['clay-tumba'],
  65: ['ash-high-tom', {pitchSemis: 12}],
  66: ['ash-high-tom', {pitchSemis: 7}],
  67: ['clay-agogo'],
  68: ['clay-agogo', {pitchSemis: -5}],
  69: ['ash-cabasa'],
  70: ['ember-maracas'],
  71: ['clay-agogo', {pitchSemis: 17, attackMs: 20}],
  72: ['clay-agogo', {pitchSemis: 14, attackMs: 60}],
  73: ['clay-guiro', {startFrac: 0.45}],
  74: ['clay-guiro'],
  75: ['clay-clave'],
  76: ['clay-wood-block'],
  77: ['clay-wood-block', {pitchSemis: -5}],
  78: ['clay-udu', {pitchSemis: 24}],
  79: ['clay-udu', {pitchSemis: 17}],
  80: ['clay-triangle', {endFrac: 0.04, chokeGroup: 2}],
  81: ['clay-triangle', {chokeGroup: 2}],
  82: ['foundry-shaker'],
  83: ['clay-jingles'],
  84: ['clay-triangle', {pitchSemis: 5}],
  85: ['ash-sticks', {pitchSemis: -3}],
  86: ['ash-floor-tom', {endFrac: 0.2}],
  87: ['ash-floor-tom', {pitchSemis: -3}],
};

const KNOWN_NOTES = Object.keys(DRUMS).map(Number);

/** A pad for each drum note, whose `sampleId` names a factory sound. */
export const generalMidiPads = notes =>
  uniq(notes)
    .slice(0, MAX_PADS)
    .map((note, index) => {
      const [sampleId, settings] =
        DRUMS[minBy(KNOWN_NOTES, known => Math.abs(known - note))];
      return makePad({index, note, sampleId, ...settings});
    });
