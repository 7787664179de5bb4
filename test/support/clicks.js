/** A kit whose one pad is a single frame, so that each hit shows exactly where it fell. */
import {kitWith, writeSound} from './sounds';

export const CLICK_PITCH = 36;
export const CLICK_LEVEL = 0.125;

export const clickKit = () =>
  kitWith({sample: writeSound('click', [Float32Array.of(CLICK_LEVEL)])});

export const clickFrames = samples =>
  samples.reduce((frames, sample, frame) => {
    if (sample !== 0) {
      frames.push(frame);
    }
    return frames;
  }, []);
