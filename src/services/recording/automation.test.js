import {openRecordingRig} from '../../../test/support/recordingRig';
import {expectToReopen} from '../../../test/support/reopen';
import {peakOf} from '../../../test/support/signals';
import {BAR_TICKS} from '../../../test/support/songs';
import {valueAtTick} from '../../music/automation/points';
import {laneAdded, pointsDrawn} from '../../stores/edits/lanes';
import {editUndone} from '../../stores/slices/song';
import {moveController} from '../livePlay';
import {touchParam} from '../mixing/paramTouches';
import {play, record, stop, suspendLoop} from '../transport';
import {launchPatterns} from '../transport/launching';

const PAN = {trackId: 't0', paramId: 'pan'};
const DRONE = {
  notes: [{startTick: 0, durationTicks: BAR_TICKS}],
  clips: [{lengthBars: 2}],
};

const openRig = () => {
  const rig = openRecordingRig({tracks: [DRONE]});
  const lane = () => rig.song().lanes.t0[0];
  return {
    ...rig,
    lane,
    valuesAt: (...ticks) =>
      ticks.map(tick => Number(valueAtTick(lane().points, tick).toFixed(2))),
    /** Turns pan from the centre to hard right over a beat, and leaves a hand on it. */
    sweepFrom: time => {
      const hand = rig.dispatch(touchParam(PAN, 0));
      for (let step = 1; step <= 24; step++) {
        rig.waitUntil(time + step * 40);
        hand.move(step / 24);
      }
      return hand;
    },
  };
};

test('a control moved while recording makes a lane along the song, which is then heard', () => {
  const {dispatch, song, sweepFrom, waitUntil, lane, valuesAt} = openRig();
  const before = song();
  dispatch(record());
  sweepFrom(BAR_TICKS).end();
  dispatch(stop());
  expect(lane()).toMatchObject({
    patternId: null,
    target: {kind: 'internal', paramId: 'pan'},
  });
  expect(valuesAt(0, 3800, 4320, 4800, 7000)).toEqual([0.5, 0.5, 0.75, 1, 1]);
  expect(lane().points.length).toBeLessThan(6);
  expectToReopen(song());

  const restart = BAR_TICKS + 960;
  dispatch(play());
  expect(
    peakOf(waitUntil(restart + 3000).left.subarray(24000)),
  ).toBeGreaterThan(0.01);
  waitUntil(restart + 5500);
  const {left, right} = waitUntil(restart + 7000);
  expect(peakOf(left)).toBeLessThan(peakOf(right) / 1000);

  dispatch(editUndone());
  expect(song()).toBe(before);
});

test('a sweep over a launched pattern runs along the song, and outlasts the pattern', () => {
  const {dispatch, sweepFrom, lane, valuesAt} = openRig();
  dispatch(record());
  dispatch(launchPatterns(['t0-p0']));
  dispatch(suspendLoop());
  sweepFrom(2 * BAR_TICKS - 480).end();
  dispatch(stop());
  expect(lane().patternId).toBeNull();
  expect(valuesAt(0, 7100, 7680, 8160)).toEqual([0.5, 0.5, 0.75, 1]);
});

test('a control that is only touched, or moved while not recording, makes no lane', () => {
  const {dispatch, song, sweepFrom, waitUntil} = openRig();
  dispatch(play());
  sweepFrom(0).end();
  dispatch(record());
  const hand = dispatch(touchParam(PAN, 1));
  waitUntil(2000);
  hand.end();
  expect(song().lanes).toEqual({});
});

test('a pattern’s own lane is written over while the control is held, and goes on after it', () => {
  const {dispatch, song, sweepFrom, waitUntil, lane, valuesAt} = openRig();
  dispatch(laneAdded({...PAN, patternId: 't0-p0'}));
  const points = [0, BAR_TICKS].map(tick => ({tick, value: 0.1}));
  dispatch(pointsDrawn({...PAN, laneId: lane().id, points}));
  dispatch(record());
  const hand = sweepFrom(BAR_TICKS + 480);
  waitUntil(BAR_TICKS + 2880);
  hand.end();
  expect(song().lanes.t0).toHaveLength(1);
  expect(valuesAt(400, 960, 2870, 2900)).toEqual([0.1, 0.75, 1, 0.1]);
});

test('a move that runs over the loop’s end leaves no gap on either side', () => {
  const {dispatch, sweepFrom, valuesAt} = openRig();
  dispatch(record());
  sweepFrom(BAR_TICKS * 2 - 480).end();
  valuesAt(BAR_TICKS * 2 - 1, 0).forEach(value =>
    expect(value).toBeCloseTo(0.75, 1),
  );
  expect(valuesAt(470, 2000)).toEqual([0.99, 0.5]);
});

test('a MIDI controller is recorded into the pattern, and rests between its moves', () => {
  const {dispatch, waitUntil, lane, valuesAt} = openRig();
  dispatch(record());
  for (const [time, value] of [
    [480, 127],
    [1000, 64],
    [3000, 0],
  ]) {
    waitUntil(BAR_TICKS + time);
    moveController('t0', 'cc1', value);
  }
  waitUntil(BAR_TICKS + 3500);
  dispatch(stop());
  expect(lane()).toMatchObject({
    patternId: 't0-p0',
    target: {paramId: 'midi:cc1'},
  });
  expect(valuesAt(470, 490, 900, 1000, 2980, 3010)).toEqual([
    0, 1, 1, 0.5, 0.5, 0,
  ]);
});
