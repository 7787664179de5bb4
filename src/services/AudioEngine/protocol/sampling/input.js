import {MAX_RECORDING_SECONDS} from '../../../../music/limits';

/** A take is one unbroken recording of the microphone, known by a number. */
export default {
  constants: {maxTakeSeconds: MAX_RECORDING_SECONDS},
  messages: {
    startTake: {take: 'u32', channels: 'i32'},
    /** The take goes on until what was played along with the song has come in. */
    stopTake: {},
    /** The track that is recorded onto, whose own clips are silent meanwhile. 0 is none. */
    routeInput: {strip: 'u32', player: 'u32', monitored: 'bool'},

    /** Report, 30 a second while the microphone is on. */
    inputLevel: {peak: 'f32'},
    /** Report: the next interleaved frames. */
    takeGrew: {take: 'u32', sampleRateHz: 'f64', samples: 'f32[]'},
    /**
     * Report: from this frame of the take, the player heard the recording song run on from `tick`,
     * or heard it end (−1). All latency is allowed for.
     */
    takeMarked: {take: 'u32', frame: 'f64', tick: 'f64'},
    /** Report, after `stopTake` or at the longest that a take can be. */
    takeEnded: {take: 'u32'},
  },
};
