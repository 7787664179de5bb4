import {describeMpeg4, isMpeg4} from '../../formats/audio/m4a';
import {estimateMp3Seconds, isMp3} from '../../formats/audio/mp3';
import {isPcm} from '../../formats/audio/pcm';
import {Refusal} from '../../music/Refusal';
import {convertWav} from '../exporting/convertWav';
import {Files, UNFINISHED_SUFFIX} from '../Files';
import {inspectAudio} from '../sampling/inspectAudio';
import {UnsupportedFile, headOf} from './pickedFile';

const DECODED_RATE_HZ = 48000;

export const isAudio = head => isPcm(head) || isMpeg4(head) || isMp3(head);

const refuseAbove = (seconds, maxSeconds) => {
  if (seconds > maxSeconds) {
    throw new Refusal(
      `The audio is longer than the limit of ${maxSeconds / 60} minutes.`,
    );
  }
};

const copyPcm = async (from, to, {maxSeconds, signal, onProgress}) => {
  const {frames, sampleRateHz} = await inspectAudio(from);
  refuseAbove(frames / sampleRateHz, maxSeconds);
  return convertWav(from, to, {signal, onProgress});
};

/** Decoding is slow and takes memory, so the length is judged before it. */
const compressedSeconds = async (path, head) => {
  const file = {
    size: (await Files.stat(path)).size,
    read: (offset, length) => Files.read(path, offset, length),
  };
  if (!isMpeg4(head)) {
    return estimateMp3Seconds(file);
  }
  const {seconds, isFilm} = await describeMpeg4(file);
  if (isFilm) {
    throw new UnsupportedFile();
  }
  return seconds;
};

/**
 * Writes a WAV, AIFF, M4A or MP3 file's sound as a plain mono or stereo WAV file, and gives its
 * `{sampleRateHz, channels, frames}`. Takes `{maxSeconds, signal, onProgress}`. A failure leaves no
 * file.
 */
export const readAudioInto = async (from, to, options) => {
  const head = await headOf(from);
  if (!isAudio(head)) {
    throw new UnsupportedFile();
  }
  if (isPcm(head)) {
    return copyPcm(from, to, options);
  }
  refuseAbove(await compressedSeconds(from, head), options.maxSeconds);
  const decoded = to + UNFINISHED_SUFFIX;
  try {
    await Files.decodeAudio(from, decoded, DECODED_RATE_HZ);
    return await copyPcm(decoded, to, options);
  } finally {
    await Files.remove(decoded);
  }
};
