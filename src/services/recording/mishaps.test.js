import fc from 'fast-check';
import {openRecordingRig} from '../../../test/support/recordingRig';
import {expectToReopen} from '../../../test/support/reopen';
import {notesAt} from '../../../test/support/songs';
import {spanOf} from '../../music/clips/clipSpans';
import {clipsMoved} from '../../stores/edits/clips';
import {patternDeleted} from '../../stores/edits/patterns';
import {loopSet, loopToggled, meterSet} from '../../stores/edits/timing';
import {trackDeleted} from '../../stores/edits/tracks';
import {selectCanUndo} from '../../stores/selector';
import {editRedone, editUndone} from '../../stores/slices/song';
import {liveEngine} from '../AudioEngine';
import {moveController, noteOn} from '../livePlay';
import {touchParam} from '../mixing/paramTouches';
import {record, seek, stop, toggleRecord} from '../transport';
import {launchPatterns} from '../transport/launching';
import {capture} from './capture';

const TRACKS = [{clips: [{lengthBars: 2}]}, {notes: notesAt([0, 960])}];

const withFirstPattern = act => rig => {
  const pattern = Object.values(rig.song().patterns).find(
    ({trackId}) => trackId === 't0',
  );
  return pattern && rig.dispatch(act(pattern.id));
};

/** Each takes the rig and a number from 0 to 127. */
const DEEDS = {
  press: (rig, pitch) => noteOn('t0', pitch),
  pressOther: (rig, pitch) => noteOn('t1', pitch),
  release: () => liveEngine.send('panic'),
  wheel: (rig, value) => moveController('t0', 'cc1', value),
  turn: ({hand}, value) => hand.move(value / 127),
  undo: ({dispatch}) => dispatch(editUndone()),
  redo: ({dispatch}) => dispatch(editRedone()),
  punch: ({dispatch}) => dispatch(toggleRecord()),
  capture: ({dispatch}) => dispatch(capture()),
  seek: ({dispatch}, number) => dispatch(seek(number * 100)),
  loop: ({dispatch}, number) =>
    dispatch(number % 2 ? loopToggled() : loopSet({startBar: 1, endBar: 2})),
  meter: ({dispatch}, number) =>
    dispatch(meterSet({timeSigNum: 3 + (number % 5), timeSigDen: 8})),
  moveClips: ({dispatch, song}, number) =>
    song().clips.t0?.length > 0 &&
    dispatch(
      clipsMoved({clipIds: [song().clips.t0[0].id], deltaTicks: number * 60}),
    ),
  launch: withFirstPattern(patternId => launchPatterns([patternId])),
  deletePattern: withFirstPattern(patternId => patternDeleted({patternId})),
  deleteTrack: ({dispatch, song}) =>
    song().tracks.t0 && dispatch(trackDeleted({trackId: 't0'})),
};

const deeds = fc.array(
  fc.tuple(
    fc.oneof(
      fc.constantFrom('press', 'release'),
      fc.constantFrom(...Object.keys(DEEDS)),
    ),
    fc.integer({min: 0, max: 127}),
    fc.constantFrom(10, 200, 1500),
  ),
  {maxLength: 20, size: 'max'},
);

const settings = fc.record({
  recordMode: fc.constantFrom('overdub', 'replace'),
  quantizeOnInput: fc.boolean(),
  countInBars: fc.constantFrom(0, 0, 1),
  undoDepth: fc.constant(1000),
});

test('whatever else is done while recording, the song stays whole and all of it can be undone', () => {
  fc.assert(
    fc.property(deeds, settings, (run, chosen) => {
      const rig = openRecordingRig({timeSigNum: 2, tracks: TRACKS}, chosen);
      const before = rig.song();
      rig.dispatch(record());
      const hand = rig.dispatch(touchParam({trackId: 't0', paramId: 'pan'}, 0));
      let time = 0;
      for (const [name, number, waitTicks] of run) {
        DEEDS[name]({...rig, hand}, number);
        rig.waitUntil((time += waitTicks));
      }
      hand.end();
      rig.dispatch(stop());

      expectToReopen(rig.song());
      const edges = (rig.song().clips.t0 ?? []).flatMap(clip =>
        Object.values(spanOf(clip, rig.song().project)),
      );
      expect(edges).toEqual([...edges].sort((a, b) => a - b));
      while (selectCanUndo(rig.store.getState())) {
        rig.dispatch(editUndone());
      }
      expect(rig.song()).toBe(before);
    }),
    {seed: 1, numRuns: 60},
  );
});
