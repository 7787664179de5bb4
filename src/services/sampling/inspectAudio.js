import {Refusal} from '../../music/Refusal';
import {askAboutFile} from '../AudioEngine';
import {stopIfCancelled} from '../tasks';
import {FAULT_MESSAGES} from './audioFaults';

/** Gives a WAV or AIFF file's `{sampleRateHz, channels, frames, bits}`, or refuses with the cause. */
export const inspectAudio = async path => {
  const audio = await askAboutFile(path, 'inspectAudio');
  if (audio.fault !== 'none') {
    throw Object.assign(new Refusal(FAULT_MESSAGES[audio.fault]), {
      fault: audio.fault,
    });
  }
  return audio;
};

const STRETCH_FRAMES = 2 ** 20;

/**
 * Awaits `work({firstFrame, frames})` for each stretch of a range in turn, so that a long file
 * neither fills the memory nor keeps other questions waiting.
 */
export const forEachStretch = async (
  {firstFrame = 0, frames},
  work,
  {signal, onProgress} = {},
) => {
  for (let done = 0; done < frames; done += STRETCH_FRAMES) {
    stopIfCancelled(signal);
    onProgress?.(done / frames);
    await work({
      firstFrame: firstFrame + done,
      frames: Math.min(frames - done, STRETCH_FRAMES),
    });
  }
};
