import {range} from 'lodash-es';
import {openLiveRig} from '../../../test/support/liveRig';
import {renderOffline} from '../../../test/support/renderOffline';
import {expectToReopen} from '../../../test/support/reopen';
import {
  joined,
  largestDifference,
  largestStep,
  noise,
  peakOf,
  sine,
} from '../../../test/support/signals';
import {buildSong} from '../../../test/support/songs';
import {kitWith, writeSound} from '../../../test/support/sounds';
import {storeInTempFolder} from '../../../test/support/storage';
import {equalMarks, normalisingGain} from '../../music/audio/slicing';
import {gainToDb} from '../../music/params/decibels';
import {listSounds} from '../library';
import {triggerPad} from '../livePlay';
import {loadPeaks} from './peaks';
import {sendCutToClip, sendCutToKit, sendCutToPad} from './sendCut';

storeInTempFolder();

const MIDDLE = {startFrac: 0.25, endFrac: 0.75};

const cutOf = (sound, fields) => ({
  path: `project/${writeSound('source', [sound]).fileUri}`,
  name: 'Kitchen table',
  trim: MIDDLE,
  gain: 1,
  marks: [],
  ...fields,
});

test('none of 64 slices clicks at either edge', async () => {
  const {dispatch, render, song} = openLiveRig(buildSong());
  await dispatch(
    sendCutToKit(cutOf(sine(100.4, 128000), {marks: equalMarks(MIDDLE, 64)}), {
      trackId: 'kit',
    }),
  );
  const slices = range(36, 100).map(note => {
    triggerPad('kit', note, 127);
    return render(1200).left;
  });
  expect(Math.min(...slices.map(peakOf))).toBeCloseTo(0.5, 3);
  expect(largestStep(joined([0], ...slices))).toBeLessThan(0.02);
  expectToReopen(song());
});

test('the replay pattern plays the slices as they were recorded', async () => {
  const {dispatch, song} = openLiveRig(buildSong());
  const sound = noise(400000);
  await dispatch(
    sendCutToKit(cutOf(sound, {marks: [0.3, 0.62]}), {
      trackId: 'kit',
      replays: true,
    }),
  );
  expect(Object.values(song().samples)).toMatchObject([
    {name: 'Kitchen table', slices: [0, 20000, 148000]},
  ]);
  const {left} = await renderOffline(song());
  for (const [from, to] of [
    [20000, 148000],
    [148000, 199999],
  ]) {
    expect(
      largestDifference(
        left.subarray(from + 64, to - 128),
        sound.subarray(100000 + from + 64),
      ),
    ).toBe(0);
  }
});

test('a trimmed and normalised clip peaks at −1 dB, whatever was trimmed away, and does not click', async () => {
  const {dispatch, song} = openLiveRig(buildSong());
  const cut = cutOf(sine(50.5, 96000, {level: 0.05}).fill(1, 23000, 23900));
  const gain = normalisingGain(await loadPeaks(cut.path), MIDDLE);
  await dispatch(sendCutToClip({...cut, gain}, {trackId: 'audio'}));
  const {left} = await renderOffline(song());
  expect(left).toHaveLength(48000);
  expect(gainToDb(peakOf(left))).toBeCloseTo(-1, 2);
  expect(largestStep(joined([0], left, [0]))).toBeLessThan(0.02);
});

test('a sound that is put on a pad plays there, and joins the library', async () => {
  const {dispatch, render} = openLiveRig(
    buildSong({tracks: [kitWith({}, {})]}),
  );
  await dispatch(
    sendCutToPad(cutOf(sine(100, 9600)), {trackId: 't0', index: 1}),
  );
  triggerPad('t0', 37, 127);
  expect(peakOf(render(4800).left)).toBeCloseTo(0.5, 3);
  expect((await listSounds())[0]).toMatchObject({
    name: 'Kitchen table',
    durationMs: 100,
  });
});
