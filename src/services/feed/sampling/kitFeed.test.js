import {range} from 'lodash-es';
import {restartDevice} from '../../../../test/standIns/AudioEngine';
import {openLiveRig} from '../../../../test/support/liveRig';
import {renderOffline} from '../../../../test/support/renderOffline';
import {
  joined,
  largestDifference,
  largestStep,
  noise,
  peakOf,
  signal,
  sine,
  soundingSpan,
  toneIn,
} from '../../../../test/support/signals';
import {buildSong, notesAt} from '../../../../test/support/songs';
import {kitWith, writeBytes, writeSound} from '../../../../test/support/sounds';
import {storeInTempFolder} from '../../../../test/support/storage';
import {withFields} from '../../../music/song/change';
import {paramSet} from '../../../stores/edits/params';
import {defineEdit} from '../../../stores/slices/song';
import {triggerPad} from '../../livePlay';
import {onNotice} from '../../notices';
import {startSamplingJobs} from '../../sampling/jobs';
import {play, stop} from '../../transport';
import {startTransportJobs} from '../../transport/jobs';

storeInTempFolder();

const HIT = {pitch: 36, velocity: 127};
const fieldsSet = defineEdit('fieldsSet', (song, {table, id, fields}) =>
  withFields(song, table, id, fields),
);

const songOf = (pads, notes = notesAt([0], HIT)) =>
  buildSong({tracks: [{...kitWith(...pads), notes}]});
const hit = (pitch = 36) => triggerPad('t0', pitch, 127);

test('a sample at the engine’s rate comes out unchanged, from the frame of its note', async () => {
  const sides = [noise(40000, 1), noise(40000, 2)];
  const song = songOf(
    [{sample: writeSound('noise', sides)}],
    notesAt([7], HIT),
  );
  const {left, right} = await renderOffline(song);
  expect(soundingSpan(left)).toEqual([175, 40175]);
  expect(largestDifference(left.subarray(175), sides[0])).toBe(0);
  expect(largestDifference(right.subarray(175), sides[1])).toBe(0);
});

test('a mono sample is on both sides, scaled by velocity, gain and pan', async () => {
  const sample = writeSound('level', [signal(100, () => 0.5)]);
  const levelsOf = async (pad, velocity = 127) => {
    const {left, right} = await renderOffline(
      songOf([{sample, ...pad}], notesAt([0], {...HIT, velocity})),
    );
    return [left[0], right[0]].map(level => Number(level.toFixed(3)));
  };
  expect(await levelsOf({})).toEqual([0.5, 0.5]);
  expect(await levelsOf({}, 64)).toEqual([0.127, 0.127]);
  expect(await levelsOf({gainDb: -20})).toEqual([0.05, 0.05]);
  expect(await levelsOf({gainDb: -70})).toEqual([0, 0]);
  expect(await levelsOf({pan: -1})).toEqual([0.707, 0]);
});

test('hits of one pad ring on under each other', async () => {
  const sample = writeSound('level', [signal(24000, () => 0.125)]);
  const {left} = await renderOffline(
    songOf([{sample}], notesAt([0, 240, 480, 720], HIT)),
  );
  expect(range(8).map(step => left[step * 6000] / 0.125)).toEqual([
    1, 2, 3, 4, 3, 2, 1, 0,
  ]);
});

test.each([
  [10000, -12],
  [10000, -0.37],
  [10000, 0],
  [7000, 5],
  [5000, 12],
  [60, 7],
])(
  'a %d Hz tone shifted by %d semitones gains nothing within 90 dB',
  async (hz, pitchSemis) => {
    const sample = writeSound(
      'tone',
      [sine(hz, 44100, {rateHz: 44100})],
      44100,
    );
    const {left} = await renderOffline(songOf([{sample, pitchSemis}]));
    const shiftedHz = hz * 2 ** (Math.fround(pitchSemis) / 12);
    const {level, restDb} = toneIn(left.subarray(1000, 21000), shiftedHz);
    expect(level).toBeCloseTo(0.5, 3);
    expect(restDb).toBeLessThan(-90);
  },
);

test('a tone shifted past what the output can carry is dropped, not folded back', async () => {
  const sample = writeSound('tone', [sine(16000, 48000)]);
  const {left} = await renderOffline(songOf([{sample, pitchSemis: 12}]));
  expect(peakOf(left.subarray(1000, 21000))).toBeLessThan(2e-5);
});

test('a sounding pad follows its pitch without a break', () => {
  const {dispatch, render} = openLiveRig(
    songOf([{sample: writeSound('tone', [sine(100, 96000)]), pitchSemis: -12}]),
  );
  hit();
  const before = render(9600).left;
  dispatch(paramSet({trackId: 't0', paramId: 'pad:36:pitchSemis', value: 12}));
  const after = render(9600).left;
  expect(toneIn(before.subarray(200), 50).restDb).toBeLessThan(-90);
  expect(toneIn(after, 200).restDb).toBeLessThan(-90);
  expect(largestStep(joined(before, after))).toBeLessThan(0.014);
});

test('start and end choose a stretch, whose cut edges do not click', async () => {
  const tone = sine(100, 48480);
  const {left} = await renderOffline(
    songOf([
      {sample: writeSound('tone', [tone]), startFrac: 0.25, endFrac: 0.75},
    ]),
  );
  expect(soundingSpan(left)).toEqual([0, 24239]);
  expect(
    largestDifference(left.subarray(64, 24000), tone.subarray(12120 + 64)),
  ).toBe(0);
  expect(largestStep(joined([0], left))).toBeLessThan(0.02);
});

describe('cutting a sound off at its crest makes no click', () => {
  const CUT_FRAME = 24192;
  test.each([
    [
      'muting its track',
      dispatch =>
        dispatch(fieldsSet({table: 'tracks', id: 't0', fields: {mute: true}})),
    ],
    ['hitting a silent pad of its choke group', () => hit(37)],
  ])('by %s', (_, cut) => {
    const crested = signal(
      96000,
      frame => 0.5 * Math.cos(((frame - CUT_FRAME) * Math.PI) / 240),
    );
    const {dispatch, render} = openLiveRig(
      songOf([
        {sample: writeSound('tone', [crested]), chokeGroup: 1},
        {chokeGroup: 1},
        {chokeGroup: 2},
      ]),
    );
    hit();
    hit(38);
    const before = render(CUT_FRAME).left;
    cut(dispatch);
    const after = render(4800).left;
    expect(before.at(-1)).toBeCloseTo(0.5, 3);
    expect(largestStep(joined(before, after))).toBeLessThan(0.02);
    expect(peakOf(after.subarray(1440))).toBeLessThan(0.001);
  });
});

test('past 64 voices the oldest fades out', () => {
  const rising = signal(96000, frame => Math.min(frame / 1000, 1) / 128);
  const {render} = openLiveRig(
    songOf([{sample: writeSound('rising', [rising])}]),
  );
  const left = joined(
    ...range(100).map(() => {
      hit();
      return render(512).left;
    }),
    render(2000).left,
  );
  expect(left.at(-1)).toBe(0.5);
  expect(largestStep(left)).toBeLessThan(1e-4);
});

test('a sample keeps its pitch and length when the output’s rate changes', () => {
  const sample = writeSound(
    'tone',
    [sine(1000, 44100, {rateHz: 44100})],
    44100,
  );
  const {dispatch, render} = openLiveRig(songOf([{sample}]), {
    jobs: [startTransportJobs],
  });
  for (const rateHz of [48000, 44100, 96000]) {
    restartDevice(rateHz);
    dispatch(stop());
    dispatch(play());
    const {left} = render(2.5 * rateHz);
    const bar = left.subarray(0, 2 * rateHz);
    expect(soundingSpan(bar)[1]).toBe(rateHz);
    expect(toneIn(bar.subarray(500, 40000), 1000, rateHz).restDb).toBeLessThan(
      -90,
    );
    expect(largestDifference(left.subarray(2 * rateHz), bar)).toBe(0);
  }
});

test('missing and damaged files are named in one message, and the rest plays', async () => {
  const [missing, damaged, whole] = ['Gone', 'Broken', 'Whole'].map(id =>
    writeSound(id, [noise(500)]),
  );
  writeBytes('project/Broken.wav', 'not a sound');
  const notice = new Promise(onNotice);
  const {render} = openLiveRig(
    songOf([
      {sample: {...missing, fileUri: 'elsewhere.wav'}},
      {sample: damaged},
      {sample: whole},
    ]),
    {jobs: [startSamplingJobs]},
  );
  [36, 37, 38].forEach(hit);
  expect(largestDifference(render(1000).left, noise(500))).toBe(0);
  expect(await notice).toMatchObject({
    title: 'Gone and 1 more cannot play',
    detail: 'The audio file is missing.',
  });
});
