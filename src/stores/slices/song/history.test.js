import fc from 'fast-check';
import {MAX_TRACKS} from '../../../music/limits';
import {withEntry, withProjectFields} from '../../../music/song/change';
import {newSong} from '../../../music/song/newSong';
import {MASTER_ID, makeTrack} from '../../../music/song/records';
import {createStore} from '../../createStore';
import {paramSet} from '../../edits/params';
import {selectCanRedo, selectCanUndo, selectSong} from '../../selector';
import {settingsChanged} from '../settings';
import {
  defineAmendment,
  defineEdit,
  editRedone,
  editUndone,
  songClosed,
  songOpened,
} from '.';

const renamed = defineAmendment('renamedInTest', withProjectFields);
const trackMade = defineEdit('trackMadeInTest', (song, {idSeed: id}) =>
  withEntry(song, 'tracks', id, makeTrack({id})),
);
const masterSet = (paramId, value, gestureId) =>
  paramSet({trackId: MASTER_ID, paramId, value}, gestureId);

const open = options => {
  const store = createStore(options);
  store.dispatch(
    songOpened({song: newSong({id: 'p', name: 'Test'}), folder: 'p'}),
  );
  return {...store, song: () => selectSong(store.getState())};
};

test('100 undos restore each earlier song and 100 redos each later one', () => {
  const levels = fc.uniqueArray(fc.integer({min: -6999, max: -1}), {
    minLength: 120,
    maxLength: 130,
  });
  fc.assert(
    fc.property(levels, centibels => {
      const {dispatch, getState, song} = open();
      const songs = centibels.map(level => {
        dispatch(masterSet('volumeDb', level / 100));
        return song();
      });
      const reachable = songs.slice(-101);
      for (let step = 99; step >= 0; step--) {
        dispatch(editUndone());
        expect(song()).toBe(reachable[step]);
      }
      expect(selectCanUndo(getState())).toBe(false);
      for (let step = 1; step <= 100; step++) {
        dispatch(editRedone());
        expect(song()).toBe(reachable[step]);
      }
      expect(selectCanRedo(getState())).toBe(false);
    }),
    {seed: 1, numRuns: 5},
  );
});

test('two fingers moving in turns make two steps, not one for each move', () => {
  const {dispatch, getState, song} = open();
  const before = song();
  for (let move = 1; move <= 20; move++) {
    dispatch(masterSet('volumeDb', -move, 'left finger'));
    dispatch(masterSet('pan', move / 20, 'right finger'));
  }
  dispatch(editUndone());
  dispatch(editUndone());
  expect(song()).toBe(before);
  expect(selectCanUndo(getState())).toBe(false);
});

test('an edit that changes nothing is no step', () => {
  const {dispatch, getState} = open();
  dispatch(masterSet('volumeDb', 0));
  expect(selectCanUndo(getState())).toBe(false);
});

test('undo leaves an amendment in place', () => {
  const {dispatch, song} = open();
  dispatch(masterSet('volumeDb', -3));
  dispatch(renamed({name: 'Kept'}));
  dispatch(editUndone());
  expect(song().buses[MASTER_ID].volumeDb).toBe(0);
  expect(song().project.name).toBe('Kept');
});

test('a smaller undo depth drops the oldest steps, and closing drops all', () => {
  const {dispatch, getState} = open();
  [-1, -2, -3].forEach(level => dispatch(masterSet('volumeDb', level)));
  dispatch(settingsChanged({undoDepth: 2}));
  expect(getState().song.past).toHaveLength(2);
  dispatch(songClosed());
  expect(selectCanUndo(getState())).toBe(false);
});

test('an edit past a limit is refused with the limit, and changes nothing', () => {
  const onRefusal = jest.fn();
  const {dispatch, song} = open({onRefusal});
  for (let count = 0; count <= MAX_TRACKS; count++) {
    dispatch(trackMade());
  }
  expect(Object.keys(song().tracks)).toHaveLength(MAX_TRACKS);
  expect(onRefusal.mock.calls.map(([{message}]) => message)).toEqual([
    'A song holds at most 128 tracks.',
  ]);
});
