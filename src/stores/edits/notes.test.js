import fc from 'fast-check';
import {sortBy, uniqBy} from 'lodash-es';
import {PATTERN, fieldsIn, songOf} from '../../../test/support/patterns';
import {expectToReopen} from '../../../test/support/reopen';
import {GRIDS} from '../../music/grid';
import {TIME_SIG_DENS} from '../../music/limits';
import {patternEndTick} from '../../music/notes/noteList';
import {notesOf} from '../../music/song/queries';
import {createStore} from '../createStore';
import {selectSong} from '../selector';
import {editRedone, editUndone, songOpened} from '../slices/song';
import * as edits from './notes';

const {patternId} = PATTERN;
const OPTIONS = {seed: 1, numRuns: 80};

const int = (min, max) => fc.integer({min, max});
const gridTicks = fc.constantFrom(...GRIDS.map(grid => grid.ticks));
const notes = fc
  .array(
    fc.record({
      startTick: int(0, 5000),
      durationTicks: int(1, 2000),
      pitch: fc.constantFrom(0, 60, 61, 127),
      velocity: int(1, 127),
    }),
  )
  .map(list => sortBy(list, 'startTick'));
const songs = fc
  .tuple(
    notes,
    fc.record({
      timeSigNum: int(1, 13),
      timeSigDen: fc.constantFrom(...TIME_SIG_DENS),
    }),
  )
  .map(([list, meter]) => songOf(list, meter));

/** Each edit works on the notes that the bits of `picks` choose. */
const editOf = (action, fields) =>
  fc.tuple(fc.record(fields), int(0, 255)).map(
    ([payload, picks]) =>
      song =>
        action({
          patternId,
          noteIds: fieldsIn(song, 'id').filter(
            (_, at) => (picks >> (at % 8)) & 1,
          ),
          ...payload,
        }),
  );

const moves = editOf(edits.notesMoved, {
  deltaSteps: int(-20, 20),
  stepTicks: gridTicks,
  deltaRows: int(-70, 70),
});
const humanisings = editOf(edits.notesHumanised, {seed: int(0, 99)});
const anyEdit = fc.oneof(
  moves,
  humanisings,
  editOf(edits.notesAdded, {notes}),
  editOf(edits.notesDeleted, {}),
  editOf(edits.notesPasted, {notes, atTick: int(0, 9000)}),
  editOf(edits.notesDuplicated, {gridTicks}),
  editOf(edits.notesResized, {deltaTicks: int(-999, 999), minTicks: gridTicks}),
  editOf(edits.notesQuantized, {gridTicks, strengthPercent: int(0, 100)}),
  editOf(edits.notesMadeLegato, {}),
  editOf(edits.stepsPainted, {
    gridTicks,
    pitch: int(60, 61),
    steps: fc.uniqueArray(int(0, 20)),
    isOn: fc.boolean(),
  }),
  editOf(edits.patternBarsSet, {lengthBars: int(0, 65)}),
  editOf(edits.patternDoubled, {}),
);

const open = song => {
  const store = createStore({onRefusal: () => {}});
  store.dispatch(songOpened({song, folder: 'project'}));
  return action => {
    store.dispatch(action);
    return selectSong(store.getState());
  };
};

const heardIds = song =>
  notesOf(song, patternId)
    .filter(note => note.startTick < patternEndTick(song, patternId))
    .map(note => note.id);

test('any run of note edits leaves a song that reopens, and can be undone and redone', () => {
  fc.assert(
    fc.property(
      songs,
      fc.array(anyEdit, {maxLength: 15, size: 'max'}),
      (first, run) => {
        const apply = open(first);
        const steps = [first];
        for (const actionFor of run) {
          const song = apply(actionFor(steps.at(-1)));
          const list = notesOf(song, patternId);
          expect(sortBy(uniqBy(list, 'id'), 'startTick')).toEqual(list);
          if (song !== steps.at(-1)) {
            steps.push(song);
          }
        }
        expectToReopen(steps.at(-1));
        steps
          .slice(0, -1)
          .reverse()
          .forEach(song => expect(apply(editUndone())).toBe(song));
        steps.slice(1).forEach(song => expect(apply(editRedone())).toBe(song));
      },
    ),
    OPTIONS,
  );
});

test('moving or humanising a whole pattern loses no note and silences none', () => {
  fc.assert(
    fc.property(songs, fc.oneof(moves, humanisings), (before, actionFor) => {
      const action = actionFor(before);
      const after = open(before)({
        ...action,
        payload: {...action.payload, noteIds: undefined},
      });
      expect(fieldsIn(after, 'id').sort()).toEqual(
        fieldsIn(before, 'id').sort(),
      );
      expect(heardIds(after)).toEqual(expect.arrayContaining(heardIds(before)));
    }),
    OPTIONS,
  );
});

test('quantizing fully puts every heard note on the grid, once and for all', () => {
  fc.assert(
    fc.property(songs, gridTicks, (before, ticks) => {
      const apply = open(before);
      const quantize = () =>
        apply(edits.notesQuantized({patternId, gridTicks: ticks}));
      const after = quantize();
      const heardStarts = fieldsIn(after, 'startTick').slice(
        0,
        heardIds(after).length,
      );
      expect(heardStarts.filter(tick => tick % ticks !== 0)).toEqual([]);
      expect(heardIds(before)).toEqual(expect.arrayContaining(heardIds(after)));
      expect(heardIds(quantize())).toEqual(heardIds(after));
    }),
    OPTIONS,
  );
});
