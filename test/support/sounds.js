/** Audio files for tests, in the folder that the rigs open. Call `storeInTempFolder()` first. */
import fs from 'node:fs';
import path from 'node:path';
import {diskPath} from '../../native/node/paths';
import {FLOAT_BITS, wavHeader} from '../../src/formats/wavHeader';
import {makeKit, makePad, makeSample} from '../../src/music/song/records';
import {signal} from './signals';

export const writeBytes = (filesPath, bytes) => {
  fs.mkdirSync(path.dirname(diskPath(filesPath)), {recursive: true});
  fs.writeFileSync(diskPath(filesPath), bytes);
};

/** A float WAV file of one or more channels. */
export const wavBytes = (sides, sampleRateHz = 48000) => {
  const channels = sides.length;
  const frames = sides[0].length;
  const samples = signal(
    frames * channels,
    at => sides[at % channels][Math.floor(at / channels)],
  );
  return Buffer.concat([
    wavHeader({frames, channels, sampleRateHz, bits: FLOAT_BITS}),
    new Uint8Array(samples.buffer),
  ]);
};

/** Writes a sound, and gives a record that serves as a sample or as an audio file. */
export const writeSound = (id, sides, sampleRate = 48000) => {
  writeBytes(`project/${id}.wav`, wavBytes(sides, sampleRate));
  return makeSample({
    id,
    name: id,
    sourceName: id,
    fileUri: `${id}.wav`,
    sampleRate,
    channels: sides.length,
    durationMs: Math.round((1000 * sides[0].length) / sampleRate),
  });
};

/** The `kit` and `samples` of a track for `buildSong`. Each pad is its fields, with its `sample`. */
export const kitWith = (...pads) => ({
  kit: makeKit({
    name: 'Test kit',
    pads: pads.map(({sample, ...fields}, index) =>
      makePad({index, sampleId: sample?.id ?? null, ...fields}),
    ),
  }),
  samples: pads.flatMap(({sample}) => sample ?? []),
});
