import {liveEngine} from '../AudioEngine';
import {soundFilesOf} from '../feed/sampling/soundFiles';

const WHOLE = {startFrac: 0, endFrac: 1, gain: 1};

/** Plays an audio file, or `{startFrac, endFrac, gain}` of it, outside the mixer and any export. */
export const audition = (path, part) =>
  liveEngine.send('audition', {
    ...WHOLE,
    ...part,
    file: soundFilesOf(liveEngine).numberOf(path),
  });

export const stopAudition = () =>
  liveEngine.send('audition', {...WHOLE, file: 0});

/** Tells how far through its file an audition is, and −1 at its end. Gives the stop function. */
export const onAuditionMove = listener =>
  liveEngine.onReport('auditionMoved', ({frac}) => listener(frac));
