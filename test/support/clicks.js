/** A kit whose one pad is a single frame, so that each hit shows exactly where it fell. */
import {onsetsIn} from './onsets';
import {kitWith, writeSound} from './sounds';

export const CLICK_PITCH = 36;
export const CLICK_LEVEL = 0.125;

export const clickKit = () =>
  kitWith({sample: writeSound('click', [Float32Array.of(CLICK_LEVEL)])});

export const clickFrames = samples =>
  onsetsIn(samples, {level: 0, restFrames: 0});
