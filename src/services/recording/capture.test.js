import {openRecordingRig} from '../../../test/support/recordingRig';
import {expectToReopen} from '../../../test/support/reopen';
import {BAR_TICKS, notesAt} from '../../../test/support/songs';
import {selectEditor, selectNotes} from '../../stores/selectors/editor';
import {editUndone} from '../../stores/slices/song';
import {moveController} from '../livePlay';
import {play, record, stop} from '../transport';
import {capture} from './capture';

const startsShown = store =>
  selectNotes(store.getState()).map(note => note.startTick);
const canCapture = store => selectEditor(store.getState()).canCapture;

test('the last phrase played while stopped fills the empty pattern, as one undo step', () => {
  const {dispatch, hit, notes, song, store} = openRecordingRig({tracks: [{}]});
  const before = song();
  hit(0);
  hit(10000, {ticks: 400, velocity: 70});
  moveController('t0', 'cc1', 127);
  hit(15000);
  expect(canCapture(store)).toBe(true);
  dispatch(capture());

  expect(notes('startTick', 'durationTicks', 'velocity')).toEqual([
    [0, 400, 70],
    [5000, 100, 100],
  ]);
  expect(song().clips.t0).toMatchObject([{lengthBars: 2}]);
  expect(song().lanes.t0).toMatchObject([
    {
      points: [
        {tick: 410, value: 0},
        {tick: 410, value: 1},
      ],
    },
  ]);
  expect(canCapture(store)).toBe(false);
  expectToReopen(song());
  dispatch(editUndone());
  expect(song()).toBe(before);
});

test.each([
  ['where it was played, if that is free', 2, [0, 2, 5]],
  ['after the last clip, if it is not', 0, [0, 5, 6]],
])(
  'a phrase played to the song keeps its place in the bar, in a new pattern %s',
  (_, bar, startBars) => {
    const {dispatch, hit, notes, song, store} = openRecordingRig({
      tracks: [{notes: notesAt([0]), clips: [{}, {startBar: 5}]}],
    });
    dispatch(play());
    [950, 2880].forEach(tick => hit(bar * BAR_TICKS + tick));
    dispatch(stop());
    dispatch(capture());
    expect(startsShown(store)).toEqual([950, 2880]);
    expect(song().clips.t0.map(clip => clip.startBar)).toEqual(startBars);
    expect(notes('startTick')).toEqual([0]);
  },
);

test('quantize on input applies to a capture', () => {
  const {dispatch, hit, store} = openRecordingRig(
    {tracks: [{}]},
    {quantizeOnInput: true},
  );
  [100, 600].forEach(time => hit(time));
  dispatch(capture());
  expect(startsShown(store)).toEqual([0, 480]);
});

test('what was recorded is not offered again', () => {
  const {dispatch, hit, song, store} = openRecordingRig({tracks: [{}]});
  dispatch(record());
  hit(480);
  dispatch(stop());
  const recorded = song();
  expect(canCapture(store)).toBe(false);
  dispatch(capture());
  expect(song()).toBe(recorded);
});
