import {MAX_RECORDING_SECONDS} from '../../../../music/limits';

export default {
  /** A pad's sound is held in memory, so it can be no longer than a recording. */
  constants: {maxPadSeconds: MAX_RECORDING_SECONDS},
  messages: {
    /**
     * What the pad at a note plays. File 0 is silence, and choke group −1 is none. The pad goes on
     * playing its old sound until the new one has loaded. `pitchSemis` is the pitch to prepare it
     * at; the pitch that is heard is a parameter.
     */
    setPad: {
      node: 'u32',
      note: 'u32',
      file: 'u32',
      startFrac: 'f64',
      endFrac: 'f64',
      pitchSemis: 'f32',
      chokeGroup: 'i32',
      reverse: 'bool',
      oneShot: 'bool',
    },
  },
};
