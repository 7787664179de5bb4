import fc from 'fast-check';
import {range} from 'lodash-es';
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
import {buildSong} from '../../../../test/support/songs';
import {writeSound} from '../../../../test/support/sounds';
import {storeInTempFolder} from '../../../../test/support/storage';
import {withAudioClipFields} from '../../../music/clips/audioClipEdits';
import {withClipsSplit, withoutClips} from '../../../music/clips/clipEdits';
import {withTrackFrozen} from '../../../music/plugins/freeze';
import {freezeSignature} from '../../../music/plugins/freezeSignature';
import {defineEdit, editUndone} from '../../../stores/slices/song';
import {audition, onAuditionMove, stopAudition} from '../../sampling/audition';
import {pause, play, seek} from '../../transport';
import {startTransportJobs} from '../../transport/jobs';

storeInTempFolder();

const BAR_FRAMES = 96000;
const edited = defineEdit('edited', (song, {edit, ...payload}) =>
  edit(song, payload),
);

const songOf = (file, clips, project) =>
  buildSong({
    ...project,
    audioFiles: [file],
    tracks: [
      {
        type: 'audio',
        clips: clips.map(clip => ({audioFileId: file.id, ...clip})),
      },
    ],
  });
const openLive = song => openLiveRig(song, {jobs: [startTransportJobs]});

test('a clip plays its file unchanged from its bar', async () => {
  const sides = [noise(300000, 1), noise(300000, 2)];
  const {left, right} = await renderOffline(
    songOf(writeSound('noise', sides), [{startBar: 1, lengthBars: 4}]),
  );
  expect(soundingSpan(left)).toEqual([BAR_FRAMES, BAR_FRAMES + 300000]);
  expect(largestDifference(left.subarray(BAR_FRAMES), sides[0])).toBe(0);
  expect(largestDifference(right.subarray(BAR_FRAMES), sides[1])).toBe(0);
});

test('gain and fades shape a clip', async () => {
  const file = writeSound('level', [signal(BAR_FRAMES, () => 1)]);
  const {left} = await renderOffline(
    songOf(file, [{gainDb: -20, fadeInSeconds: 0.5, fadeOutSeconds: 1}]),
  );
  const levels = [0, 12000, 24000, 48000, 72000, 95999].map(frame =>
    Number(left[frame].toFixed(4)),
  );
  expect(levels).toEqual([0, 0.05, 0.1, 0.1, 0.05, 0]);
});

test.each([44100, 441])(
  'a loop of %d frames at another rate repeats at its true pitch with no seam',
  async frames => {
    const file = writeSound(
      'tone',
      [sine(1000, frames, {rateHz: 44100})],
      44100,
    );
    const {left} = await renderOffline(
      songOf(file, [{lengthBars: 2, loop: true}]),
    );
    expect(toneIn(left.subarray(0, 2 * BAR_FRAMES), 1000).restDb).toBeLessThan(
      -90,
    );
  },
);

test('a fitted loop follows the tempo, and its changes', async () => {
  const file = writeSound('tone', [sine(1000, 72000)]);
  const {left} = await renderOffline(
    songOf(file, [{lengthBars: 4, loop: true, fitBars: 1}], {
      tempoChanges: [{tick: 7680, tempo: 240}],
    }),
  );
  expect(toneIn(left.subarray(0, 2 * BAR_FRAMES), 750).restDb).toBeLessThan(
    -90,
  );
  expect(
    toneIn(left.subarray(2 * BAR_FRAMES, 3 * BAR_FRAMES), 1500).restDb,
  ).toBeLessThan(-90);
});

test('splitting a clip changes nothing that is heard', async () => {
  const file = writeSound('noise', [noise(44100)], 44100);
  const clip = fc.record({
    loop: fc.boolean(),
    fitBars: fc.constantFrom(null, 0.75),
    offsetSeconds: fc.constantFrom(0, 0.1234),
    lengthBars: fc.constant(2),
  });
  await fc.assert(
    fc.asyncProperty(
      clip,
      fc.integer({min: 1, max: 7679}),
      async (fields, tick) => {
        const song = songOf(file, [fields], {tempo: 133});
        const whole = await renderOffline(song);
        const split = await renderOffline(
          withClipsSplit(song, {clipIds: ['t0-c0'], tick, idSeed: 'cut'}),
        );
        expect(peakOf(whole.left)).toBeGreaterThan(0.4);
        expect(largestDifference(split.left, whole.left)).toBe(0);
      },
    ),
    {seed: 1, numRuns: 12},
  );
});

test('short cuts from all over a long file each play their own stretch', async () => {
  const long = noise(32 * 48000);
  const secondOf = step => (step * 13) % 32;
  const clips = range(64).map(step => ({
    startBar: step / 32,
    lengthBars: 1 / 32,
    offsetSeconds: secondOf(step),
  }));
  const {left} = await renderOffline(songOf(writeSound('long', [long]), clips));
  const errors = range(64).map(step =>
    largestDifference(
      left.subarray(step * 3000 + 128, (step + 1) * 3000),
      long.subarray(secondOf(step) * 48000 + 128),
    ),
  );
  expect(peakOf(errors)).toBe(0);
});

test('an export that starts inside a clip plays it from there', async () => {
  const long = noise(5 * BAR_FRAMES);
  const {left} = await renderOffline(
    songOf(writeSound('long', [long]), [{lengthBars: 5}]),
    {startTick: 15360},
  );
  expect(
    largestDifference(left.subarray(128), long.subarray(4 * BAR_FRAMES + 128)),
  ).toBe(0);
});

test('every pass of the song’s loop starts on its first frame', () => {
  const hit = noise(4800);
  const {dispatch, render} = openLive(songOf(writeSound('hit', [hit]), [{}]));
  render(512);
  dispatch(play());
  const {left} = render(3 * BAR_FRAMES);
  expect(
    largestDifference(
      left,
      signal(left.length, frame => hit[frame % BAR_FRAMES] ?? 0),
    ),
  ).toBe(0);
});

test('no seek, pause, wrap or edit of a playing clip clicks', () => {
  const {dispatch, render} = openLive(
    songOf(writeSound('tone', [sine(101.3, 9 * BAR_FRAMES)]), [
      {lengthBars: 8, offsetSeconds: 0.002},
    ]),
  );
  const change = fields =>
    edited({edit: withAudioClipFields, clipId: 't0-c0', ...fields});
  const steps = [
    [play(), 0.5],
    [seek(20011), 0.5],
    [pause(), 0],
    [play(), 0.5],
    [seek(30700), 0.5],
    [change({gainDb: -20}), 0.05],
    [edited({edit: withoutClips, clipIds: ['t0-c0']}), 0],
    [editUndone(), 0.05],
    [change({gainDb: 0, loop: true}), 0.5],
  ];
  const heard = steps.map(([action, level]) => {
    dispatch(action);
    const {left} = render(3000);
    expect(peakOf(left.subarray(2000))).toBeCloseTo(level, 3);
    return left;
  });
  expect(largestStep(joined([0], ...heard))).toBeLessThan(0.02);
});

describe('a frozen track', () => {
  const rendered = noise(BAR_FRAMES + 60000);
  const frozenSong = () => {
    const song = buildSong({tracks: [{}]});
    return withTrackFrozen(song, {
      trackId: 't0',
      audioFile: writeSound('frozen', [rendered]),
      signature: freezeSignature(song, 't0'),
    });
  };

  test('rings on past the song’s end', async () => {
    const {left} = await renderOffline(frozenSong());
    expect(largestDifference(rendered, left)).toBeLessThan(1e-6);
  });

  test('lets its tail sound over the next pass of the loop', () => {
    const {dispatch, render} = openLive(frozenSong());
    render(512);
    dispatch(play());
    const secondPass = render(2 * BAR_FRAMES).left.subarray(BAR_FRAMES);
    const both = signal(
      BAR_FRAMES,
      frame => rendered[frame] + (rendered[frame + BAR_FRAMES] ?? 0),
    );
    expect(largestDifference(secondPass, both)).toBeLessThan(1e-6);
  });
});

test('an audition plays a stretch of a file, tells where it is, and can be stopped', () => {
  const sound = noise(96000);
  writeSound('noise', [sound]);
  const {render} = openLive(buildSong());
  const places = [];
  const stopListening = onAuditionMove(frac => places.push(frac));

  audition('project/noise.wav', {startFrac: 0.25, endFrac: 0.75});
  const {left} = render(60000);
  const [start] = soundingSpan(left);
  expect(
    largestDifference(
      left.subarray(start + 128, start + 48000),
      sound.subarray(24128),
    ),
  ).toBe(0);
  expect(places[0]).toBeCloseTo(0.26, 1);
  expect(places.slice(-2)).toEqual([expect.closeTo(0.74, 1), -1]);

  audition('project/noise.wav');
  expect(peakOf(render(1000).left)).toBeGreaterThan(0.4);
  stopAudition();
  expect(soundingSpan(render(1000).left)[1]).toBeLessThanOrEqual(128);
  stopListening();
});
