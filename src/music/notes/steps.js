/** A pattern seen as steps. A step grid is `{gridTicks, endTick}`. */
import {notesOf} from '../song/queries';
import {patternEndTick} from './noteList';
import {addNotes, deleteNotesWhere} from './placing';

export const stepCount = ({gridTicks, endTick}) =>
  Math.ceil(endTick / gridTicks);

/** A note shows in the nearest step on its own side of the pattern's end. */
export const stepOf = ({startTick}, grid) => {
  const nearest = Math.round(startTick / grid.gridTicks);
  return startTick < grid.endTick
    ? Math.min(nearest, stepCount(grid) - 1)
    : Math.max(nearest, stepCount(grid));
};

/** Fills or empties steps of one row. A step that is filled already keeps its notes as they are. */
export const paintSteps = (
  song,
  {patternId, pitch, steps, gridTicks, isOn, idSeed},
) => {
  const grid = {gridTicks, endTick: patternEndTick(song, patternId)};
  const isPainted = note =>
    note.pitch === pitch && steps.includes(stepOf(note, grid));
  if (!isOn) {
    return deleteNotesWhere(song, patternId, isPainted);
  }
  const filled = notesOf(song, patternId)
    .filter(isPainted)
    .map(note => stepOf(note, grid));
  const notes = steps
    .filter(step => !filled.includes(step) && step < stepCount(grid))
    .map(step => ({
      pitch,
      startTick: step * gridTicks,
      durationTicks: gridTicks,
    }));
  return addNotes(song, {patternId, notes, idSeed});
};
