import {map} from 'lodash-es';
import {openLiveRig} from '../../../test/support/liveRig';
import {renderOffline} from '../../../test/support/renderOffline';
import {peakOf, toneIn} from '../../../test/support/signals';
import {buildSong} from '../../../test/support/songs';
import {liveEngine} from '../AudioEngine';
import {startTransportJobs} from '../transport/jobs';
import {
  express,
  noteOff,
  noteOn,
  onPlayed,
  onSoundingPitches,
  setArpeggiator,
  setSustain,
  triggerPad,
} from '.';

const PURE_TONE = {
  osc1Wave: 3,
  osc2Level: 0,
  sustain: 1,
  cutoffHz: 20000,
  releaseMs: 5,
};
const A4 = 69;

const open = () => {
  const played = [];
  const lights = [];
  const jobs = [
    startTransportJobs,
    () => onPlayed(event => played.push(event)),
    () => onSoundingPitches(pitches => lights.push(pitches)),
  ];
  const rig = openLiveRig(buildSong({tracks: [{params: PURE_TONE}]}), {jobs});
  const settled = () => rig.render(24000).left.subarray(12000);
  return {played, lights, settled};
};

/** Which of three pitches, in semitones from A4, are in the sound. */
const bendsIn = samples =>
  [-3, 0, 2].filter(
    semis =>
      toneIn(samples, 440 * 2 ** (semis / 12)).level > peakOf(samples) / 4,
  );

test('two fingers on Glaze bend apart, live and from what was reported', async () => {
  const {played, settled} = open();
  const voices = [noteOn('t0', A4), noteOn('t0', A4)];
  expect(bendsIn(settled())).toEqual([0]);
  express(voices[0], {bend: -3});
  express(voices[1], {bend: 2});
  expect(bendsIn(settled())).toEqual([-3, 2]);
  voices.forEach(noteOff);
  expect(peakOf(settled())).toBe(0);

  const notes = played
    .filter(({kind}) => kind === 'expression')
    .map(({steadyTick, bend, pressure, slide}) => {
      const tick = Math.round(steadyTick - played[0].steadyTick);
      const mpe = {
        ticks: [tick, tick],
        bend: [0, bend],
        pressure: [0, pressure],
        slide: [slide, slide],
      };
      return {startTick: 0, durationTicks: 1920, pitch: A4, mpe};
    });
  const {left} = await renderOffline(
    buildSong({tracks: [{params: PURE_TONE, notes}]}),
  );
  expect(bendsIn(left.subarray(12000, 24000))).toEqual([0]);
  expect(bendsIn(left.subarray(36000, 48000))).toEqual([-3, 2]);
});

test('an audition lights its key and ends by itself, but is neither arpeggiated nor reported', () => {
  const {played, lights, settled} = open();
  setArpeggiator('t0', {mode: 'up', stepTicks: 240, octaves: 4, latch: true});
  triggerPad('t0', A4);
  expect(peakOf(settled())).toBe(0);
  expect(lights).toEqual([[A4], []]);
  expect(played).toEqual([]);
});

test('panic ends a latched and sustained arpeggio', () => {
  const {played, settled} = open();
  setArpeggiator('t0', {mode: 'up', stepTicks: 480, octaves: 2, latch: true});
  setSustain('t0', true);
  noteOff(noteOn('t0', A4));
  expect(peakOf(settled())).toBeGreaterThan(0.01);
  liveEngine.send('panic');
  expect(peakOf(settled())).toBe(0);
  expect(map(played, 'pitch')).toEqual([69, 69, 81, 81, 69, 69]);
});
