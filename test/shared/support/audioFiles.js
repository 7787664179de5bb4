import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import {rmsDb} from '../../support/signals';

const FOLDER = path.resolve('../shared/formats/audio');

export const AUDIO_FILES = Object.entries(
  JSON.parse(fs.readFileSync(`${FOLDER}/expected.json`)),
).map(([name, expected]) => ({name, path: `${FOLDER}/${name}`, ...expected}));

/** Decoders trim lossy files differently, and a mixdown to stereo averages unlike channels. */
const leewayFor = ({name, channels}) =>
  /\.(mp3|m4a)$/.test(name)
    ? {seconds: 0.1, db: 1}
    : {seconds: 1e-5, db: channels > 2 ? 3.2 : 0.02};

/** How an imported file's record and WAV bytes, as ffmpeg reads them, differ from what is expected. */
export const misreadingsOf = (file, {durationMs}, wav) => {
  const decoded = execFileSync(
    'ffmpeg',
    '-v error -i - -f f32le -'.split(' '),
    {input: wav, maxBuffer: 2 ** 26},
  );
  const levelDb = rmsDb(new Float32Array(new Uint8Array(decoded).buffer));
  const leeway = leewayFor(file);
  const hasLevel =
    file.rmsDb === null
      ? levelDb === -Infinity
      : Math.abs(levelDb - file.rmsDb) <= leeway.db;
  return [
    Math.abs(durationMs / 1000 - file.durationSeconds) > leeway.seconds &&
      `${durationMs} ms`,
    !hasLevel && `${levelDb} dB`,
  ].filter(Boolean);
};
