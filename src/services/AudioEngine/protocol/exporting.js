export default {
  messages: {
    /** To a Loader: a stretch of a file, times `gain`, as the samples of a WAV file of that depth. */
    packAudio: {
      file: 'u32',
      firstFrame: 'f64',
      frames: 'i32',
      bits: 'i32',
      gain: 'f32',
    },
    audioPacked: {bytes: 'u8[]'},
  },
};
