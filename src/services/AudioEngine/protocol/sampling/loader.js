/** Questions to a Loader about WAV and AIFF files, each followed by its answer. */
export default {
  enums: {
    AudioFault: [
      'none',
      'missing',
      'notAudio',
      'noFormat',
      'badFormat',
      'compressed',
      'noSound',
      'tooLong',
    ],
  },
  messages: {
    inspectAudio: {file: 'u32'},
    /** `channels` is 1 or 2, since more are mixed down. `bits` is the depth that loses nothing. */
    audioInspected: {
      file: 'u32',
      fault: 'AudioFault',
      sampleRateHz: 'f64',
      channels: 'i32',
      frames: 'f64',
      bits: 'i32',
    },
    /** Report from the engine, once for each file that it cannot play. */
    audioFailed: {file: 'u32', fault: 'AudioFault'},

    /**
     * Frame n of the answer is the file's sound at frame `origin + n × step`. Outside the file is
     * silence, or the file again if it `repeats`.
     */
    readAudio: {
      ticket: 'u32',
      file: 'u32',
      origin: 'f64',
      step: 'f64',
      frames: 'i32',
      repeats: 'bool',
    },
    /** One channel after the other. */
    audioRead: {ticket: 'u32', samples: 'f32[]'},

    measurePeaks: {
      file: 'u32',
      firstFrame: 'f64',
      frames: 'i32',
      framesPerPeak: 'i32',
    },
    peaksMeasured: {peaks: 'f32[]'},

    /** `peak` is the whole file's. */
    findOnsets: {file: 'u32', firstFrame: 'f64', frames: 'i32', peak: 'f32'},
    onsetsFound: {frames: 'f64[]', strengthsDb: 'f32[]'},
  },
};
