/**
 * The shorthand that the demo songs are written in. `|` ends a bar, and a bar's steps share its
 * length equally. A part is `{lengthBars, notes}`, whose notes have a `start` and `length` in bars.
 */
import {max, range} from 'lodash-es';
import {Note} from 'tonal';

// prettier-ignore
export const DRUM_NOTES = {
  sub: 35, kick: 36, rim: 37, snare: 38, clap: 39, snap: 40, hat: 42, lowTom: 45, openHat: 46,
  midTom: 47, crash: 49, highTom: 50, ride: 51, bell: 56, shaker: 70, clave: 75,
};

const HITS = {
  X: {velocity: 122},
  x: {velocity: 98},
  o: {velocity: 62},
  '?': {velocity: 66, chance: 0.5},
  2: {velocity: 78, ratchet: 2},
};

const MARKS = {'!': {velocity: 122}, '?': {velocity: 72}, '~': {overlap: 0.25}};
const PLAIN = {velocity: 98, overlap: -0.125};

const stepsOf = (bars, split) =>
  bars.flatMap((bar, barIndex) =>
    split(bar).map((token, index, {length: count}) => ({
      token,
      start: barIndex + index / count,
      length: 1 / count,
    })),
  );

/** A row for each drum: X hard, x plain, o soft, ? half the time, 2 doubled. Short rows repeat. */
export const beat = rows => {
  const lengthBars = max(Object.values(rows).map(row => row.split('|').length));
  const notes = Object.entries(rows).flatMap(([drum, row]) => {
    const written = row.split('|');
    const bars = range(lengthBars).map(bar => written[bar % written.length]);
    return stepsOf(bars, bar => bar.match(/\S/g))
      .filter(({token}) => token !== '.')
      .map(({token, ...span}) => ({
        ...span,
        ...HITS[token],
        pitch: DRUM_NOTES[drum],
      }));
  });
  return {lengthBars, notes};
};

/**
 * Pitched steps: C4 is a note, C4+E4 a chord, `-` holds and `.` rests. After a note, ! is hard,
 * ? is soft and ~ slides into the next.
 */
export const line = (...phrases) => {
  const bars = phrases.join('|').split('|');
  const notes = [];
  let held = [];
  for (const {token, start, length} of stepsOf(bars, bar =>
    bar.match(/\S+/g),
  )) {
    if (token === '-') {
      held.forEach(note => (note.length += length));
    } else {
      const {velocity, overlap} = {...PLAIN, ...MARKS[token.slice(-1)]};
      held = (token.match(/[A-G][#b]?\d/g) ?? []).map(name => ({
        pitch: Note.midi(name),
        start,
        length: length * (1 + overlap),
        velocity,
      }));
      notes.push(...held);
    }
  }
  return {lengthBars: bars.length, notes};
};

/** A bar of one figure for each chord: x is the whole chord, and 1 to 9 its notes from the lowest. */
export const figure = (steps, chords) =>
  line(
    ...chords.map(chord =>
      steps.replace(/[x\d]/g, step =>
        step === 'x' ? chord : chord.split('+')[step - 1],
      ),
    ),
  );
