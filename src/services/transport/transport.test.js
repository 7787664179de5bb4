import {restartDevice} from '../../../test/standIns/AudioEngine';
import {
  CLICK_LEVEL,
  CLICK_PITCH,
  clickFrames,
  clickKit,
} from '../../../test/support/clicks';
import {openLiveRig} from '../../../test/support/liveRig';
import {joined, peakOf} from '../../../test/support/signals';
import {BAR_TICKS, buildSong, notesAt} from '../../../test/support/songs';
import {storeInTempFolder} from '../../../test/support/storage';
import {laneAdded, laneDeleted, pointsDrawn} from '../../stores/edits/lanes';
import {loopSet} from '../../stores/edits/timing';
import {trackDeleted} from '../../stores/edits/tracks';
import {songOpened} from '../../stores/slices/song';
import {liveValueOf} from '../mixing/liveValues';
import {touchParam} from '../mixing/paramTouches';
import {startTransportJobs} from './jobs';
import {backToSong, launchPatterns, stopAllTracks} from './launching';
import {heardPosition, pause, play, record, seek, stop, suspendLoop} from '.';

storeInTempFolder();

/** Two bars with a click on each downbeat, and a spare pattern that clicks on its first two ticks. */
const open = project => {
  const clicksAt = ticks => ({
    notes: notesAt(ticks, {
      pitch: CLICK_PITCH,
      durationTicks: 1,
      velocity: 127,
    }),
  });
  const track = {
    ...clickKit(),
    patterns: [clicksAt([0]), clicksAt([0, 1])],
    clips: [{lengthBars: 2}],
  };
  const rig = openLiveRig(buildSong({...project, tracks: [track]}), {
    jobs: [startTransportJobs],
  });
  return {
    ...rig,
    state: () => rig.store.getState().transport,
    clicks: frames => clickFrames(rig.render(frames).left),
  };
};

describe('the transport', () => {
  test('goes on from a pause, and back to the start of the loop at a stop', () => {
    const rig = open();
    rig.dispatch(play());
    expect(rig.clicks(32000)).toEqual([0]);
    rig.dispatch(pause());
    expect(rig.clicks(96000)).toEqual([]);
    expect(heardPosition()).toMatchObject({playing: false, tick: 1280});
    rig.dispatch(play());
    expect(rig.clicks(96000)).toEqual([64000]);

    rig.dispatch(loopSet({startBar: 1, endBar: 2}));
    rig.dispatch(stop());
    rig.render(4800);
    expect(heardPosition().tick).toBe(BAR_TICKS);
  });

  test('starts over when it is asked to play past the end of the song', () => {
    const rig = open();
    rig.dispatch(seek(5 * BAR_TICKS + 7));
    rig.dispatch(play());
    expect(rig.clicks(4800)).toEqual([0]);
  });

  test('counts a recording in, and lets it pass a suspended loop', () => {
    const rig = open();
    rig.dispatch(record());
    rig.dispatch(suspendLoop());
    expect(peakOf(rig.render(48000).left)).toBeGreaterThan(0.2);
    expect(rig.state()).toMatchObject({recording: true, countingIn: true});
    rig.render(3 * 96000);
    expect(heardPosition().tick).toBeCloseTo(2.5 * BAR_TICKS);
    rig.dispatch(pause());
    expect(rig.state()).toMatchObject({
      recording: false,
      countingIn: false,
      loopSuspended: false,
    });
  });

  test('rests at the start of each song that is opened', () => {
    const rig = open();
    rig.dispatch(play());
    rig.render(48000);
    rig.dispatch(songOpened({song: buildSong(), folder: 'other'}));
    rig.render(4800);
    expect(heardPosition()).toMatchObject({playing: false, tick: 0});
  });

  test('keeps its place when the audio device is made anew', () => {
    const rig = open();
    rig.dispatch(seek(2880));
    restartDevice();
    rig.dispatch(play());
    expect(rig.clicks(48000)).toEqual([24000]);
  });
});

describe('launching', () => {
  test.each([
    [4, 4, 96000],
    [7, 8, 84000],
  ])(
    'Acceptance check 11: in %i/%i a pattern launched mid-bar starts at the next bar',
    (timeSigNum, timeSigDen, barFrames) => {
      const rig = open({timeSigNum, timeSigDen});
      rig.dispatch(play());
      const before = rig.render(32000).left;
      rig.dispatch(launchPatterns(['t0-p1']));
      expect(rig.state().queuedLaunches.t0.patternId).toBe('t0-p1');

      const heard = joined(before, rig.render(96000).left);
      expect(clickFrames(heard)).toEqual([0, barFrames, barFrames + 25]);
      expect(rig.state().queuedLaunches).toEqual({});
      expect(
        heardPosition().steadyTick - rig.state().launches.t0.startSteadyTick,
      ).toBeCloseTo((128000 - barFrames) / 25);
    },
  );

  test('starts the transport, stops all, and goes back to the song', () => {
    const rig = open();
    rig.dispatch(launchPatterns(['t0-p1']));
    expect(rig.clicks(48000)).toHaveLength(2);
    expect(rig.state().playing).toBe(true);
    rig.dispatch(stopAllTracks());
    expect(rig.clicks(96000)).toHaveLength(0);
    rig.dispatch(backToSong());
    expect(rig.clicks(96000)).toHaveLength(1);
    expect(rig.state().launches).toEqual({});
  });

  test('forgets a track that is deleted', () => {
    const rig = open();
    rig.dispatch(launchPatterns(['t0-p1']));
    rig.render(9600);
    rig.dispatch(trackDeleted({trackId: 't0'}));
    expect(rig.state().launches).toEqual({});
  });
});

test('a lane is heard and shown, gives way to a touch, and hands back when it is deleted', () => {
  const rig = open();
  const pan = {trackId: 't0', paramId: 'pan'};
  const leftGain = () => peakOf(rig.render(96000).left) / CLICK_LEVEL;
  rig.dispatch(laneAdded(pan));
  const lane = {trackId: 't0', laneId: rig.song().lanes.t0[0].id};
  rig.dispatch(
    pointsDrawn({
      ...lane,
      points: [
        {tick: 0, value: 1},
        {tick: 2 * BAR_TICKS, value: 1},
      ],
    }),
  );
  rig.dispatch(play());
  rig.render(4800);
  expect([leftGain(), liveValueOf(pan)]).toEqual([0, 1]);

  const touch = rig.dispatch(touchParam(pan, 1));
  touch.move(-1);
  expect([leftGain(), liveValueOf(pan)]).toEqual([
    expect.closeTo(Math.SQRT2),
    -1,
  ]);
  touch.end();
  expect([leftGain(), liveValueOf(pan)]).toEqual([0, 1]);

  rig.dispatch(laneDeleted(lane));
  expect([leftGain(), liveValueOf(pan)]).toEqual([
    expect.closeTo(Math.SQRT2),
    null,
  ]);
});
