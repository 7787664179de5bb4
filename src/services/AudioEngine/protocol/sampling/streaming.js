export default {
  messages: {
    /**
     * All of a `clips` device's clips, in order. `fitTicks` is how long the whole file is made to
     * last, or 0 for its own speed. If the song stops or jumps back at or after `tailTick`, the last
     * clip rings on to the end of its file; −1 is never.
     */
    setAudioClips: {
      node: 'u32',
      tailTick: 'f64',
      files: 'u32[]',
      startTicks: 'f64[]',
      endTicks: 'f64[]',
      offsetSeconds: 'f64[]',
      fitTicks: 'f64[]',
      loops: 'u8[]',
      gainsDb: 'f32[]',
      fadeInSeconds: 'f64[]',
      fadeOutSeconds: 'f64[]',
    },

    /** Plays a stretch of a file to the player alone, in place of any other. File 0 only stops. */
    audition: {file: 'u32', startFrac: 'f64', endFrac: 'f64', gain: 'f32'},
    /** Report, 30 a second: how far through its file an audition is, and then −1. */
    auditionMoved: {frac: 'f64'},
  },
};
