/** The frames at which a sound rises above `level` after at least `restFrames` below it. */
export const onsetsIn = (samples, {level = 0.02, restFrames = 2400} = {}) => {
  const onsets = [];
  let lastLoudFrame = -Infinity;
  samples.forEach((sample, frame) => {
    if (Math.abs(sample) > level) {
      if (frame - lastLoudFrame > restFrames) {
        onsets.push(frame);
      }
      lastLoudFrame = frame;
    }
  });
  return onsets;
};
