import {FLOAT_BITS, wavHeader} from '../../../src/formats/wavHeader';
import {existingBlob} from './blobOf';
import {append, remove} from './writing';

const PIECE_FRAMES = 1 << 19;

const interleaved = (audio, start) => {
  const channels = audio.numberOfChannels;
  const frames = Math.min(PIECE_FRAMES, audio.length - start);
  const samples = new Float32Array(frames * channels);
  for (let channel = 0; channel < channels; channel++) {
    const source = audio.getChannelData(channel);
    for (let frame = 0; frame < frames; frame++) {
      samples[frame * channels + channel] = source[start + frame];
    }
  }
  return samples;
};

export const decodeAudio = async (from, to, sampleRateHz) => {
  const encoded = await (await existingBlob(from)).arrayBuffer();
  const audio = await new OfflineAudioContext(1, 1, sampleRateHz)
    .decodeAudioData(encoded)
    .catch(() => {
      throw new Error(
        'Its audio is damaged, or in a codec that this browser cannot decode.',
      );
    });
  await remove(to);
  await append(
    to,
    wavHeader({
      frames: audio.length,
      channels: audio.numberOfChannels,
      sampleRateHz,
      bits: FLOAT_BITS,
    }),
  );
  for (let start = 0; start < audio.length; start += PIECE_FRAMES) {
    await append(to, interleaved(audio, start));
  }
};
