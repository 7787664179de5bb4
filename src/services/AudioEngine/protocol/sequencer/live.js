import {STAMP} from './transport';

/** `key` names one press until its release. `atSeconds` is when the player acted. */
const KEY = {strip: 'u32', key: 'u32', atSeconds: 'f64'};

export default {
  enums: {
    /** `repeat` plays every held key on every step. */
    StepMode: ['off', 'up', 'down', 'updown', 'random', 'repeat'],
    PlayedKind: ['noteOn', 'noteOff', 'expression', 'controller'],
  },
  messages: {
    pressKey: {...KEY, pitch: 'u32', velocity: 'u32'},
    releaseKey: KEY,
    expressKey: {...KEY, bend: 'f32', pressure: 'f32', slide: 'f32'},
    /** `controller` is a place in `CONTROLLER_PARAMS`. */
    moveController: {
      strip: 'u32',
      controller: 'u32',
      value: 'f32',
      atSeconds: 'f64',
    },
    /** A note that ends by itself. It is not arpeggiated, repeated or reported. */
    triggerPad: {strip: 'u32', pitch: 'u32', velocity: 'u32', seconds: 'f64'},
    /** Lets go of every live note, pedal and latched chord, and silences every instrument at once. */
    panic: {},
    setStepper: {
      strip: 'u32',
      mode: 'StepMode',
      stepTicks: 'i32',
      octaves: 'i32',
      gate: 'f32',
      latch: 'bool',
    },
    /** Chooses the strip that `soundingPitches` tells of. */
    watchPitches: {strip: 'u32'},

    /** Report. `value` is a note's velocity or a controller's value. */
    played: {
      kind: 'PlayedKind',
      strip: 'u32',
      id: 'u32',
      pitch: 'u32',
      value: 'f32',
      bend: 'f32',
      pressure: 'f32',
      slide: 'f32',
      ...STAMP,
    },
    /** Report, on a change: the pitches that are held, or were struck since the last one. */
    soundingPitches: {pitches: 'u8[]'},
  },
};
