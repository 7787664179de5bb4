import {peakBetween} from '../../music/audio/peaks';
import {askAboutFile} from '../AudioEngine';
import {forEachStretch} from './inspectAudio';

/** Every hit in a file whose `waveform` has been measured, as `{frac, strengthDb}` in order. */
export const findOnsets = async (path, waveform, task) => {
  const peak = peakBetween(waveform, 0, waveform.frames);
  const onsets = [];
  const search = async stretch => {
    const {frames, strengthsDb} = await askAboutFile(path, 'findOnsets', {
      ...stretch,
      peak,
    });
    frames.forEach((frame, at) =>
      onsets.push({frac: frame / waveform.frames, strengthDb: strengthsDb[at]}),
    );
  };
  await forEachStretch(waveform, search, task);
  return onsets;
};
