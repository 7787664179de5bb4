import {spawnSync} from 'node:child_process';
import {gainToDb} from '../../src/music/params/decibels';
import {wavBytes} from './sounds';

/** What ffmpeg's `ebur128` reads in a stereo sound. `loudestLufs` is of its loudest 400 ms. */
export const ffmpegLoudness = ({left, right}, rateHz = 48000) => {
  const filters = 'ebur128=peak=true:metadata=1,ametadata=print:file=-';
  const {stdout} = spawnSync(
    'ffmpeg',
    ['-v', 'error', '-i', '-', '-af', filters, '-f', 'null', '-'],
    {
      input: wavBytes([left, right], rateHz),
      encoding: 'utf8',
      maxBuffer: Infinity,
    },
  );
  const readings = key =>
    [...stdout.matchAll(new RegExp(`r128\\.${key}=(\\S+)`, 'g'))].map(
      ([, value]) => Number(value),
    );
  return {
    integratedLufs: readings('I').at(-1),
    loudestLufs: Math.max(...readings('M').filter(Number.isFinite)),
    truePeakDb: gainToDb(Math.max(...readings('true_peaks_ch\\d'))),
  };
};
