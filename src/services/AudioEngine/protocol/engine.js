export const BLOCK_FRAMES = 128;

/** An offline engine renders this many blocks between turns of its Loader. */
export const OFFLINE_STEP_BLOCKS = 128;

export default {
  constants: {
    blockFrames: BLOCK_FRAMES,
    offlineStepBlocks: OFFLINE_STEP_BLOCKS,
    reportsPerSecond: 30,
  },
  messages: {
    /** The audio device's own delays. */
    setDeviceLatency: {outputFrames: 'i32', inputFrames: 'i32'},

    /** Offline only. From the next block on, collects these strips' output. */
    beginCapture: {strips: 'u32[]', songFrames: 'f64', maxTailFrames: 'u32'},
    /** Report: the next interleaved stereo frames of one of those strips. */
    captured: {tap: 'u32', samples: 'f32[]'},
    /** Report. Each strip has a peak; the loudness and true peak are the master's. */
    captureEnded: {
      frames: 'f64',
      peaks: 'f32[]',
      integratedLufs: 'f32',
      truePeak: 'f32',
    },
  },
};
