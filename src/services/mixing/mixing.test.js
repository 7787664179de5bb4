import {openLiveRig} from '../../../test/support/liveRig';
import {peakOf} from '../../../test/support/signals';
import {buildSong, notesAt} from '../../../test/support/songs';
import {meterShare} from '../../music/mixing/meterBallistics';
import {gainToDb} from '../../music/params/decibels';
import {MASTER_ID} from '../../music/song/records';
import {stripMuted, stripSoloed} from '../../stores/edits/mixing';
import {editUndone} from '../../stores/slices/song';
import {play} from '../transport';
import {startMixingJobs} from './jobs';
import {liveValueOf, showLiveValue} from './liveValues';
import {onParamTouch, touchParam} from './paramTouches';
import {levelOf, onLevelChange, resetMeters} from './stripLevels';

const SECOND = 48000;

const playSong = (tracks, ...edits) => {
  const rig = openLiveRig(buildSong({tracks}), {jobs: [startMixingJobs]});
  [...edits, play()].forEach(action => rig.dispatch(action));
  return rig;
};

describe('solo', () => {
  const A = {notes: notesAt([0], {pitch: 60}), reverbSend: 0.5};
  const B = {notes: notesAt([0, 960], {pitch: 43}), reverbSend: 0.5};

  test("keeps the soloed track's reverb, and drops the other's", () => {
    const soloed = playSong(
      [A, B],
      stripSoloed({stripId: 't0', solo: true}),
    ).render(1.5 * SECOND);
    const alone = playSong([A]).render(1.5 * SECOND);
    const dry = playSong([{...A, reverbSend: 0}]).render(1.5 * SECOND);

    for (const side of ['left', 'right']) {
      const apartFrom = other =>
        peakOf(soloed[side].map((sample, at) => sample - other[side][at]));
      expect(apartFrom(alone)).toBeLessThan(1e-6);
      expect(apartFrom(dry)).toBeGreaterThan(0.005);
    }
  });
});

describe('meters', () => {
  const HELD = notesAt([0], {durationTicks: 3840, velocity: 127});

  test('hold the peak that was heard, on its side, and leave a silent strip alone', () => {
    const onSilentStrip = jest.fn();
    const rig = playSong(
      [{notes: HELD, pan: 1}, {notes: HELD}],
      stripMuted({stripId: 't1', mute: true}),
    );
    const stop = onLevelChange('t1', onSilentStrip);
    const {right} = rig.render(SECOND);
    stop();

    expect(levelOf('t0').rightHold).toBeCloseTo(
      meterShare(gainToDb(peakOf(right))),
      3,
    );
    expect(levelOf('t0')).toMatchObject({left: 0, clipped: false});
    expect(onSilentStrip).not.toHaveBeenCalled();
  });

  test('keep a clip light on through silence, until they are reset', () => {
    const rig = playSong([{notes: HELD, volumeDb: 6, params: {levelDb: 18}}]);
    expect(peakOf(rig.render(SECOND / 2).left)).toBeGreaterThan(1);
    rig.dispatch(stripMuted({stripId: 't0', mute: true}));
    rig.render(3 * SECOND);
    expect(levelOf(MASTER_ID)).toMatchObject({left: 0, clipped: true});

    resetMeters();
    expect(levelOf(MASTER_ID).clipped).toBe(false);
  });
});

describe('a touch of a control', () => {
  const VOLUME = {trackId: 't0', paramId: 'volumeDb'};

  test('is told from start to end, and is one undo step', () => {
    const rig = openLiveRig(buildSong({tracks: [{}]}));
    const heard = [];
    const stop = onParamTouch(({phase, value}) =>
      heard.push(`${phase} ${value}`),
    );
    const touch = rig.dispatch(touchParam(VOLUME, 0));
    [-3, -3, -9].forEach(touch.move);
    touch.end();
    stop();

    expect(heard).toEqual(['begin 0', 'move -3', 'move -9', 'end -9']);
    expect(rig.song().tracks.t0.volumeDb).toBe(-9);
    rig.dispatch(editUndone());
    expect(rig.song().tracks.t0.volumeDb).toBe(0);
  });

  test("shows over a lane's value until it ends", () => {
    const rig = openLiveRig(buildSong({tracks: [{}]}));
    const touch = rig.dispatch(touchParam(VOLUME, -20));
    showLiveValue(VOLUME, -12);
    expect(liveValueOf(VOLUME)).toBe(-20);
    touch.end();
    expect(liveValueOf(VOLUME)).toBe(-12);
  });
});
