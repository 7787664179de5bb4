import {wavHeader} from '../../formats/wavHeader';
import {askAboutFile} from '../AudioEngine';
import {Files} from '../Files';
import {forEachStretch, inspectAudio} from '../sampling/inspectAudio';

/**
 * Streams a WAV or AIFF file, or `frames` of it from `firstFrame`, into a new WAV file of `bits`
 * (32 is float), times `gain`. Gives the new file's `{sampleRateHz, channels, frames, bits}`. A
 * failure leaves no file.
 */
export const convertWav = async (
  from,
  to,
  {firstFrame = 0, frames, bits, gain = 1, signal, onProgress},
) => {
  const source = await inspectAudio(from);
  const format = {
    sampleRateHz: Math.round(source.sampleRateHz),
    channels: source.channels,
    frames: frames ?? source.frames - firstFrame,
    bits: bits ?? source.bits,
  };
  const appendStretch = async stretch => {
    const request = {...stretch, bits: format.bits, gain};
    const {bytes} = await askAboutFile(from, 'packAudio', request);
    await Files.append(to, bytes);
  };
  try {
    await Files.append(to, wavHeader(format));
    await forEachStretch({firstFrame, frames: format.frames}, appendStretch, {
      signal,
      onProgress,
    });
    return format;
  } catch (error) {
    await Files.remove(to);
    throw error;
  }
};
