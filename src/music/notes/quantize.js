import {snapTick} from '../grid';
import {notesOf} from '../song/queries';
import {isChosenBy, patternEndTick, spotOf, withNotes} from './noteList';

/** Pulls a tick toward the grid; a strength of 100 lands on it. */
export const pullToGrid = (tick, {gridTicks, strengthPercent = 100}) =>
  tick +
  Math.round(((snapTick(tick, gridTicks) - tick) * strengthPercent) / 100);

/** A start that is pulled to the pattern's end wraps to its first tick. */
const quantizeStart = (startTick, endTick, quantize) => {
  const pulledTick = pullToGrid(startTick, quantize);
  if (startTick >= endTick) {
    // A note past the end is silent, and must stay so.
    return Math.max(pulledTick, endTick);
  }
  return pulledTick < endTick ? pulledTick : 0;
};

/** Where a chosen note meets another of its pitch, the louder one is kept. */
export const quantizeNotes = (song, {patternId, noteIds, ...quantize}) => {
  const before = notesOf(song, patternId);
  const endTick = patternEndTick(song, patternId);
  const isChosen = isChosenBy({noteIds});
  const pulled = before.map(note => {
    const startTick = isChosen(note)
      ? quantizeStart(note.startTick, endTick, quantize)
      : note.startTick;
    return startTick === note.startTick ? note : {...note, startTick};
  });

  const loudest = new Map(pulled.filter(isChosen).map(n => [spotOf(n), n]));
  for (const note of pulled) {
    if (note.velocity > loudest.get(spotOf(note))?.velocity) {
      loudest.set(spotOf(note), note);
    }
  }
  const after = pulled.filter(
    note => (loudest.get(spotOf(note)) ?? note) === note,
  );
  return before.every((note, at) => note === after[at])
    ? song
    : withNotes(song, patternId, after);
};
