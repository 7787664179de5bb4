import {openLiveRig} from '../../../../test/support/liveRig';
import {renderOffline} from '../../../../test/support/renderOffline';
import {
  joined,
  largestDifference,
  largestStep,
  noise,
  peakOf,
  rmsDb,
  signal,
  sine,
  soundingSpan,
  toneIn,
} from '../../../../test/support/signals';
import {buildSong, notesAt} from '../../../../test/support/songs';
import {kitWith, writeSound} from '../../../../test/support/sounds';
import {storeInTempFolder} from '../../../../test/support/storage';
import {gainToDb} from '../../../music/params/decibels';
import {withEntry} from '../../../music/song/change';
import {Component} from '../../../music/song/components';
import {makeSlot} from '../../../music/song/records';
import {kitSwapped} from '../../../stores/edits/kits';
import {paramSet} from '../../../stores/edits/params';
import {
  express,
  moveController,
  noteOff,
  noteOn,
  setSustain,
} from '../../livePlay';

storeInTempFolder();

const HIT = {pitch: 36, velocity: 127, durationTicks: 960};
const songOf = (pad, track) =>
  buildSong({tracks: [{...kitWith(pad), notes: notesAt([0], HIT), ...track}]});
const heard = async (pad, track) =>
  (await renderOffline(songOf(pad, track))).left;
const tone = (hz, frames = 48000) =>
  writeSound(`tone${hz}`, [sine(hz, frames)]);
const level = () => writeSound('level', [signal(96000, () => 0.5)]);

test.each([
  [100, 0],
  [1000, -3],
  [4000, -24.5],
])('a filter at 1 kHz passes %d Hz at %d dB', async (hz, gainDb) => {
  const left = await heard({sample: tone(hz), fx: {filterHz: 1000}});
  expect(
    gainToDb(toneIn(left.subarray(4800, 48000), hz).level / 0.5),
  ).toBeCloseTo(gainDb, 1);
});

test('drive adds harmonics, and leaves a sound about as loud', async () => {
  const driven = async drive =>
    (await heard({sample: tone(200), fx: {drive}})).subarray(0, 48000);
  const [gentle, hard] = [await driven(0.2), await driven(1)];
  expect(toneIn(gentle, 200).restDb).toBeLessThan(-20);
  expect(toneIn(hard, 200).restDb).toBeGreaterThan(-10);
  expect(Math.abs(rmsDb(hard) - rmsDb(sine(200, 48000)))).toBeLessThan(4);
});

test.each(['delaySend', 'reverbSend'])(
  'a pad’s %s is as its track’s, and follows the fader',
  async send => {
    const sample = writeSound('noise', [noise(4800)]);
    const fromPad = await heard({sample, fx: {[send]: 0.5}}, {volumeDb: -6});
    const fromTrack = await heard({sample}, {volumeDb: -6, [send]: 0.5});
    expect(peakOf(fromPad.subarray(6000))).toBeGreaterThan(0.005);
    expect(largestDifference(fromPad, fromTrack)).toBeLessThan(1e-5);
  },
);

test('no jump of a pad’s parameter clicks', () => {
  const {dispatch, render} = openLiveRig(songOf({sample: tone(20, 96000)}));
  noteOn('t0', 36, 127);
  const jumps = [
    ['gainDb', -70],
    ['gainDb', 0],
    ['pan', 1],
    ['pan', 0],
    ['filterHz', 20],
    ['filterHz', 19000],
    ['filterHz', 20],
    ['filterHz', 20000],
    ['drive', 1],
    ['drive', 0],
  ];
  const pieces = jumps.map(([key, value]) => {
    const {left} = render(3000);
    dispatch(paramSet({trackId: 't0', paramId: `pad:36:${key}`, value}));
    return left;
  });
  expect(largestStep(joined(...pieces, render(3000).left))).toBeLessThan(0.02);
});

test('a reversed pad plays its stretch backwards', async () => {
  const sound = noise(8000);
  const left = await heard({
    sample: writeSound('noise', [sound]),
    reverse: true,
    endFrac: 0.5,
  });
  expect(
    largestDifference(left.subarray(64, 3872), sound.slice(0, 3936).reverse()),
  ).toBe(0);
});

test('a held pad rises over its attack, and is released with its note; a one-shot rings out', async () => {
  const left = await heard({
    sample: level(),
    oneShot: false,
    attackMs: 100,
    releaseMs: 200,
  });
  expect([2399, 4799, 23999, 28799].map(frame => left[frame])).toEqual(
    [0.25, 0.5, 0.5, 0.125].map(value => expect.closeTo(value, 4)),
  );
  expect(Math.abs(soundingSpan(left)[1] - 33600)).toBeLessThanOrEqual(1);
  expect(soundingSpan(await heard({sample: level()}))).toEqual([0, 96000]);
});

test('the pedal holds a released key, and channel volume sets its level', () => {
  const {render} = openLiveRig(songOf({sample: level(), oneShot: false}));
  const levelSoon = () => render(4800).left.at(-1);
  setSustain('t0', true);
  noteOff(noteOn('t0', 36, 127));
  expect(levelSoon()).toBe(0.5);
  moveController('t0', 'cc7', 50);
  expect(levelSoon()).toBeCloseTo(0.125, 5);
  setSustain('t0', false);
  expect(levelSoon()).toBe(0);
});

test('a sample plays across the keys from its root, and bends by the wheel and by the finger', () => {
  const {render} = openLiveRig(
    songOf(
      {sample: tone(440, 192000), note: 69, oneShot: false},
      {componentId: Component.keys},
    ),
  );
  const expectHz = hz =>
    expect(toneIn(render(9600).left.subarray(4800), hz).restDb).toBeLessThan(
      -90,
    );
  const root = noteOn('t0', 69);
  expectHz(440);
  noteOff(root);
  const fifth = noteOn('t0', 76);
  expectHz(440 * 2 ** (7 / 12));
  moveController('t0', 'bend', 1);
  expectHz(440 * 2 ** (9 / 12));
  express(fifth, {bend: 3});
  expectHz(880);
});

test('a kit is swapped under a ringing hit, which plays to its end', () => {
  const {dispatch, render} = openLiveRig(songOf({sample: tone(100)}));
  noteOn('t0', 36, 127);
  const start = render(1280).left;
  dispatch(kitSwapped({trackId: 't0', ...kitWith({sample: level()})}));
  expect(
    largestDifference(joined(start, render(48000).left), sine(100, 48000)),
  ).toBe(0);
  noteOn('t0', 36, 127);
  expect(render(128).left[0]).toBe(0.5);
});

test('a compressor keyed from one pad hears no other', async () => {
  const sample = tone(100, 4800);
  const song = buildSong({
    tracks: [
      {
        ...kitWith({sample}, {sample}),
        mute: true,
        notes: [
          {...HIT, startTick: 960, pitch: 37},
          {...HIT, startTick: 1920},
        ],
      },
      {...kitWith({sample: level()}), notes: notesAt([0], HIT)},
    ],
  });
  const compressor = makeSlot({
    id: 'duck',
    trackId: 't1',
    position: 0,
    componentId: Component.compressor,
    sideChain: {trackId: 't0', padNote: 36},
  });
  const {left} = await renderOffline(
    withEntry(song, 'slots', 't1', [...song.slots.t1, compressor]),
  );
  expect(left[28000]).toBe(left[20000]);
  expect(left[52000]).toBeLessThan(left[20000] / 1.5);
});
