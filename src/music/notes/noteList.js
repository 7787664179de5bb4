/** What note edits share. A choice is `{patternId, noteIds}`; with no `noteIds` it means all. */
import {isEqual, isMatchWith, maxBy, minBy} from 'lodash-es';
import {floorTick} from '../grid';
import {withEntry} from '../song/change';
import {notesOf, patternTicks} from '../song/queries';
import {ticksPerBar} from '../time';

export const noteEndTick = note => note.startTick + note.durationTicks;

/** One number for a note's tick and pitch. */
export const spotOf = ({startTick, pitch}) => startTick * 128 + pitch;

/** From the first start to the last end of some notes. */
export const spanOf = notes => ({
  startTick: minBy(notes, 'startTick').startTick,
  endTick: noteEndTick(maxBy(notes, noteEndTick)),
});

/** The start of the first bar that holds any of some notes, which are in order. */
export const firstBarTick = (notes, meter) =>
  floorTick(notes[0]?.startTick ?? 0, ticksPerBar(meter));

export const patternEndTick = (song, patternId) =>
  patternTicks(song.patterns[patternId], song.project);

export const isChosenBy = ({noteIds}) => {
  const ids = noteIds && new Set(noteIds);
  return note => !ids || ids.has(note.id);
};

export const chosenNotes = (song, choice) =>
  notesOf(song, choice.patternId).filter(isChosenBy(choice));

/** Stores a fresh list, which it puts in order. */
export const withNotes = (song, patternId, notes) =>
  withEntry(
    song,
    'notes',
    patternId,
    notes.sort((a, b) => a.startTick - b.startTick),
  );

/** Puts `placed` among `others`. A placed note takes over from any other on its spot. */
export const withNotesPlaced = (song, patternId, {placed, others}) => {
  const spots = new Set(placed.map(spotOf));
  return withNotes(
    song,
    patternId,
    others.filter(note => !spots.has(spotOf(note))).concat(placed),
  );
};

/** Gives each chosen note the fields that `fieldsFor(note)` returns. */
export const changeNotes = (song, choice, fieldsFor) => {
  const isChosen = isChosenBy(choice);
  const placed = [];
  const others = [];
  let hasChanged = false;
  for (const note of notesOf(song, choice.patternId)) {
    const fields = isChosen(note) && fieldsFor(note);
    if (fields && !isMatchWith(note, fields, isEqual)) {
      const changed = {...note, ...fields};
      (spotOf(changed) === spotOf(note) ? others : placed).push(changed);
      hasChanged = true;
    } else {
      others.push(note);
    }
  }
  return hasChanged
    ? withNotesPlaced(song, choice.patternId, {placed, others})
    : song;
};
