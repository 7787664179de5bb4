/** Edits that change the chosen notes. */
import {clamp, findLast, maxBy, minBy, sortedIndex} from 'lodash-es';
import {seededRandom} from '../random';
import {ALL_PITCHES} from '../scales';
import {notesOf} from '../song/queries';
import {VELOCITY} from './noteFields';
import {changeNotes, chosenNotes, patternEndTick, spotOf} from './noteList';

/** A fine nudge: about 5 ms at 120 BPM. */
export const NUDGE_TICKS = 10;
/** Notes that start closer than the finest grid are one chord. */
const CHORD_TICKS = 40;
const HUMAN_TICKS = 20;
const HUMAN_VELOCITY = 10;

/**
 * Gives the new `{startTick, pitch}` for each of some notes that move together. They stop as one at
 * the pattern's edges, so a chord keeps its shape. `pitches` are the rows, from the bottom up.
 */
export const moverOf = (
  notes,
  {
    deltaSteps = 0,
    stepTicks = 1,
    deltaRows = 0,
    pitches = ALL_PITCHES,
    endTick,
  },
) => {
  const rowsByPitch = new Map(pitches.map((pitch, row) => [pitch, row]));
  const rowOf = note => rowsByPitch.get(note.pitch);
  const rows = clamp(
    deltaRows,
    -rowOf(minBy(notes, rowOf)),
    pitches.length - 1 - rowOf(maxBy(notes, rowOf)),
  );
  const lastHeard = findLast(notes, ({startTick}) => startTick < endTick);
  const steps = clamp(
    deltaSteps,
    -Math.floor(notes[0].startTick / stepTicks),
    lastHeard
      ? Math.floor((endTick - 1 - lastHeard.startTick) / stepTicks)
      : Infinity,
  );
  return note => ({
    startTick: note.startTick + steps * stepTicks,
    pitch: pitches[rowOf(note) + rows],
  });
};

export const moveNotes = (song, move) => {
  const notes = chosenNotes(song, move);
  const endTick = patternEndTick(song, move.patternId);
  return notes.length === 0
    ? song
    : changeNotes(song, move, moverOf(notes, {...move, endTick}));
};

/** Gives a note's new `{durationTicks}`. It shrinks no further than `minTicks`. */
export const resizerOf =
  ({deltaTicks, minTicks}) =>
  ({durationTicks}) => ({
    durationTicks: Math.max(
      durationTicks + deltaTicks,
      Math.min(durationTicks, minTicks),
    ),
  });

export const resizeNotes = (song, resize) =>
  changeNotes(song, resize, resizerOf(resize));

/** Sets one field, such as the velocity, of each note that `valuesById` names. */
export const setNoteValues = (song, {patternId, field, valuesById}) =>
  changeNotes(song, {patternId, noteIds: Object.keys(valuesById)}, ({id}) => ({
    [field]: valuesById[id],
  }));

/** Each note lasts until the next one starts, and the last until the pattern ends. */
export const makeLegato = (song, choice) => {
  const endTick = patternEndTick(song, choice.patternId);
  const starts = notesOf(song, choice.patternId).map(note => note.startTick);
  return changeNotes(song, choice, ({startTick}) => {
    const nextTick =
      starts[sortedIndex(starts, startTick + CHORD_TICKS)] ?? endTick;
    return (
      startTick < endTick && {
        durationTicks: Math.min(nextTick, endTick) - startTick,
      }
    );
  });
};

/** Loosens timing and velocity a little. No note leaves the pattern or lands on another. */
export const humaniseNotes = (song, {seed, ...choice}) => {
  const endTick = patternEndTick(song, choice.patternId);
  const takenSpots = new Set(notesOf(song, choice.patternId).map(spotOf));
  const random = seededRandom(seed);
  const stray = (value, reach, min, max) =>
    clamp(value + Math.round((random() * 2 - 1) * reach), min, max);
  return changeNotes(song, choice, ({startTick, pitch, velocity}) => {
    const strayTick = stray(startTick, HUMAN_TICKS, 0, endTick - 1);
    const spot = spotOf({startTick: strayTick, pitch});
    const stays = startTick >= endTick || takenSpots.has(spot);
    takenSpots.add(spot);
    return {
      startTick: stays ? startTick : strayTick,
      velocity: stray(velocity, HUMAN_VELOCITY, VELOCITY.min, VELOCITY.max),
    };
  });
};
