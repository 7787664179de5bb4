import {CURVES} from '../../../music/params/spec';
import {SILENT_DB} from '../../../music/params/stripParams';
import {Component} from '../../../music/song/components';

/** Strips and devices are nodes, numbered from 1 up to this. 0 names none. */
export const MAX_NODES = 8192;

export default {
  constants: {maxNodes: MAX_NODES, silentDb: SILENT_DB},
  enums: {
    Curve: CURVES,
    /** `clips` plays an audio track or a frozen one. */
    DeviceKind: [...Object.keys(Component), 'clips', 'plugin'],
  },
  messages: {
    /** Every parameter of a built-in device is set in the same batch. */
    createDevice: {node: 'u32', kind: 'DeviceKind'},
    /** Makes the strip or changes it. The five lists describe its effects, in order. */
    setStrip: {
      node: 'u32',
      instrument: 'u32',
      instrumentBypassed: 'bool',
      effects: 'u32[]',
      bypassed: 'u8[]',
      afterFader: 'u8[]',
      keyStrips: 'u32[]',
      /** −1 keys from the whole strip. */
      keyPadNotes: 'i32[]',
      output: 'u32',
      delayReturn: 'u32',
      reverbReturn: 'u32',
      outputOn: 'bool',
      sendsOn: 'bool',
    },
    /** Every strip comes after all that feed it, so the master is last. */
    setOrder: {strips: 'u32[]'},
    /** In real units. `paramTarget` gives the node and index of an address. */
    setParam: {node: 'u32', index: 'u32', value: 'f32'},
    destroyNode: {node: 'u32'},
    /** Starts the integrated loudness and the true peak afresh. */
    restartLoudness: {},

    /** Report, 30 a second. Peaks are linear, left then right for each strip. */
    meters: {
      strips: 'u32[]',
      peaks: 'f32[]',
      shortTermLufs: 'f32',
      integratedLufs: 'f32',
      truePeak: 'f32',
      load: 'f32',
      latencyFrames: 'i32',
      sampleRateHz: 'f64',
    },
  },
};
