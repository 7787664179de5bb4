import fs from 'node:fs';
import {wavHeader} from '../../src/formats/wavHeader';
import {FACTORY_SOUNDS} from '../../src/music/kits/factory';
import {buildIfChanged, filesUnder} from '../lib/files';
import {renderSound} from './renderSound';

const OUTPUT = 'generated/factory';
const SAMPLE_BYTES = 3;
const FULL_SCALE = 2 ** 23;

const writeSound = sound => {
  const {path, sampleRate, channels} = sound;
  const sides = renderSound(sound);
  const frames = sides[0].length;
  const audio = Buffer.alloc(frames * channels * SAMPLE_BYTES);
  sides.forEach((samples, side) =>
    samples.forEach((sample, frame) =>
      audio.writeIntLE(
        Math.round(sample * FULL_SCALE),
        (frame * channels + side) * SAMPLE_BYTES,
        SAMPLE_BYTES,
      ),
    ),
  );
  const header = wavHeader({
    sampleRateHz: sampleRate,
    channels,
    bits: 8 * SAMPLE_BYTES,
    frames,
  });
  fs.writeFileSync(`generated/${path}`, Buffer.concat([header, audio]));
};

/** Synthesises the factory kits' sounds as WAV files. */
export const buildKits = () =>
  buildIfChanged(
    OUTPUT,
    [
      ...filesUnder('scripts/kits', /(?<!\.test)\.js$/),
      'src/music/kits/factory.js',
    ],
    () => {
      console.info('Synthesising the factory kits…');
      fs.rmSync(OUTPUT, {recursive: true, force: true});
      fs.mkdirSync(OUTPUT, {recursive: true});
      FACTORY_SOUNDS.forEach(writeSound);
    },
  );
