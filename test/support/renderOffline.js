import {renderSong} from '../../src/services/render/renderSong';

/** Renders a song as an export does, and gives its result with `left` and `right`. */
export const renderOffline = async (song, options) => {
  const pieces = [];
  const result = await renderSong(song, {
    folder: 'project',
    sampleRateHz: 48000,
    ...options,
    onAudio: (tap, samples) => pieces.push(samples),
  });
  const left = new Float32Array(result.frames);
  const right = new Float32Array(result.frames);
  let frame = 0;
  for (const samples of pieces) {
    for (let at = 0; at < samples.length; at += 2, frame++) {
      left[frame] = samples[at];
      right[frame] = samples[at + 1];
    }
  }
  return {...result, left, right};
};
