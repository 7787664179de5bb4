import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import fc from 'fast-check';
import {diskPath} from '../../../native/node/paths';
import {openLiveRig} from '../../../test/support/liveRig';
import {renderOffline} from '../../../test/support/renderOffline';
import {sine, toneIn} from '../../../test/support/signals';
import {buildSong} from '../../../test/support/songs';
import {wavBytes, writeBytes} from '../../../test/support/sounds';
import {filesUnder, storeInTempFolder} from '../../../test/support/storage';
import {wavHeader} from '../../formats/wavHeader';
import {Files} from '../Files';
import {onNotice} from '../notices';
import {importFiles} from '.';

storeInTempFolder();
afterEach(() => jest.restoreAllMocks());

/** One second at 22,050 Hz, with 440 Hz on the left and 660 Hz on the right, as ffmpeg saves it. */
const encoded = (name, ...options) => {
  writeBytes(
    'made/source.wav',
    wavBytes(
      [440, 660].map(hz => sine(hz, 22050, {rateHz: 22050})),
      22050,
    ),
  );
  execFileSync('ffmpeg', [
    '-loglevel',
    'error',
    '-i',
    diskPath('made/source.wav'),
    ...options,
    diskPath(`made/${name}`),
  ]);
  return fs.readFileSync(diskPath(`made/${name}`));
};

const imported = async (bytes, {dispatch, song} = openLiveRig(buildSong())) => {
  writeBytes('inbox/picked', bytes);
  let notice;
  const stopListening = onNotice(told => (notice = told));
  await dispatch(importFiles([{path: 'inbox/picked', name: 'Take 1.DAT'}]));
  stopListening();
  return {notice, song: song()};
};

const expectRefusal = async (bytes, cause) => {
  const {notice, song} = await imported(bytes);
  expect(`${notice.title} ${notice.detail}`).toMatch(cause);
  expect(song.tracks).toEqual({});
  expect([...filesUnder('project'), ...filesUnder('temp')]).toEqual([]);
};

test.each([
  ['wav', 'pcm_u8', -40],
  ['wav', 'pcm_s16le', -85],
  ['wav', 'pcm_s24le', -90],
  ['wav', 'pcm_s32le', -90],
  ['wav', 'pcm_f64le', -90],
  ['wav', 'pcm_alaw', -35],
  ['wav', 'pcm_mulaw', -35],
  ['aiff', 'pcm_s8', -40],
  ['aiff', 'pcm_s24be', -90],
  ['aiff', 'pcm_s16le', -85],
  ['aiff', 'pcm_f32be', -90],
  ['mp3', 'libmp3lame', -25],
  ['m4a', 'aac', -25],
])(
  '%s with %s becomes a clip at bar 1, at its true pitch, length and level',
  async (kind, codec, noiseDb) => {
    const {song} = await imported(encoded(`tone.${kind}`, '-c:a', codec));
    const [track] = Object.values(song.tracks);
    expect(track).toMatchObject({type: 'audio', name: 'Take 1'});
    expect(song.clips[track.id]).toMatchObject([
      {startBar: 0, lengthBars: expect.closeTo(0.5, 1)},
    ]);
    const {left, right} = await renderOffline(song);
    for (const [side, hz] of [
      [left, 440],
      [right, 660],
    ]) {
      const {level, restDb} = toneIn(side.subarray(9600, 38400), hz);
      expect(level).toBeCloseTo(0.5, noiseDb < -30 ? 2 : 1);
      expect(restDb).toBeLessThan(noiseDb);
    }
  },
);

test('a file that cannot be read is refused with its cause, and leaves nothing', async () => {
  await expectRefusal(encoded('small.wav', '-c:a', 'adpcm_ms'), /compression/);
  await expectRefusal(encoded('cut.aiff').subarray(0, 20), /damaged|no sound/);
  await expectRefusal(encoded('cut.m4a').subarray(0, 2000), /cut off/);
  await expectRefusal(encoded('cut.mp3').subarray(0, 30), /damaged/);
  await expectRefusal(
    encoded(
      'film.mp4',
      '-f',
      'lavfi',
      '-i',
      'color=s=16x16:d=1',
      '-c:v',
      'mpeg4',
    ),
    /^Unsupported file/,
  );
  await expectRefusal(encoded('other.flac'), /^Unsupported file/);
});

test('audio of over an hour is refused before any of it is decoded', async () => {
  const decode = jest.spyOn(Files, 'decodeAudio');
  const append = jest.spyOn(Files, 'append');
  const frames = 3601 * 1000;
  const wav = Buffer.concat([
    wavHeader({frames, channels: 1, sampleRateHz: 1000, bits: 16}),
    Buffer.alloc(2 * frames),
  ]);
  const second = encoded(
    'second.mp3',
    '-b:a',
    '8k',
    '-write_xing',
    '0',
    '-id3v2_version',
    '0',
  );
  const m4a = encoded('long.m4a');
  m4a.writeUInt32BE(3601 * 1000, m4a.indexOf('mvhd') + 20);
  for (const bytes of [wav, Buffer.concat(Array(3700).fill(second)), m4a]) {
    await expectRefusal(bytes, /limit of 60 minutes/);
  }
  expect(decode).not.toHaveBeenCalled();
  expect(append).not.toHaveBeenCalled();
});

test.each([
  ['wav', 80],
  ['aiff', 80],
  ['mp3', 10],
  ['m4a', 20],
])(
  'a cut or lying %s file is imported at no more than its size allows, or refused in words',
  async (kind, numRuns) => {
    const whole = encoded(
      `whole.${kind}`,
      '-t',
      '0.2',
      ...(kind === 'm4a' ? ['-movflags', 'faststart'] : []),
    );
    const lie = fc.tuple(
      fc.nat(80),
      fc.oneof(fc.constantFrom(0, 255), fc.nat(255)),
    );
    const length = fc.oneof(
      fc.constant(whole.length),
      fc.nat(whole.length),
      fc.nat(80),
    );
    const rig = openLiveRig(buildSong());
    await fc.assert(
      fc.asyncProperty(
        fc.array(lie, {maxLength: 4}),
        length,
        async (lies, size) => {
          const bytes = Buffer.from(whole.subarray(0, size));
          lies.forEach(([at, byte]) => (bytes[at] = byte));
          const {notice, song} = await imported(bytes, rig);
          expect(notice.detail).toMatch(
            /audio track|is not a WAV|damaged|no sound|compression|limit/,
          );
          expect(filesUnder('project')).toHaveLength(
            Object.keys(song.tracks).length,
          );
        },
      ),
      {seed: 1, numRuns},
    );
    const sizes = filesUnder('project').map(
      name => fs.statSync(diskPath(`project/${name}`)).size,
    );
    expect(Math.max(...sizes)).toBeLessThan(200000);
    expect(filesUnder('temp')).toEqual([]);
  },
);
