/** A pattern's notes in miniature, as one path of level strokes. */
import {sortBy, uniq} from 'lodash-es';
import {floorTick} from '../../music/grid';
import {Component} from '../../music/song/components';
import {notesOf, patternTicks} from '../../music/song/queries';
import {levelPath} from '../svgPath';

const LEVELS = 7;
/** Strokes closer than this are drawn as one, which bounds the work by the pixels. */
const MERGE_PX = 1;
/** A round cap reaches this far past each end of a stroke. */
const CAP_PX = 1.4;

export const SKETCH_STROKE = {
  strokeWidth: 2 * CAP_PX,
  strokeLinecap: 'round',
  fill: 'none',
};

/** What a sketch is drawn from. Drums are drawn as hits, whatever their length. */
export const musicOf = (song, pattern) => ({
  notes: notesOf(song, pattern.id),
  loopTicks: patternTicks(pattern, song.project),
  hitsOnly: song.tracks[pattern.trackId]?.instrumentRef === Component.drum,
});

/** Gives a pitch's level: the pitches in use are spread over the height, a few around its middle. */
const createLeveller = notes => {
  const pitches = sortBy(uniq(notes.map(note => note.pitch)));
  const step = Math.min((LEVELS - 1) / (pitches.length - 1), 3);
  const lowest = (LEVELS - 1 - step * (pitches.length - 1)) / 2;
  const levels = new Map(
    pitches.map((pitch, rank) => [pitch, Math.round(lowest + rank * step)]),
  );
  return pitch => levels.get(pitch);
};

const makeStrokes = ({notes, loopTicks, hitsOnly}, mergeTicks) => {
  const heard = notes.filter(note => note.startTick < loopTicks);
  const levelOf = createLeveller(heard);
  const strokes = [];
  const latest = [];
  for (const {pitch, startTick, durationTicks} of heard) {
    const level = levelOf(pitch);
    const endTick = Math.min(
      startTick + (hitsOnly ? 0 : durationTicks),
      loopTicks,
    );
    const last = latest[level];
    if (
      last &&
      (startTick < last.endTick || startTick - last.onsetTick < mergeTicks)
    ) {
      last.onsetTick = startTick;
      last.endTick = Math.max(last.endTick, endTick);
    } else {
      latest[level] = {level, startTick, onsetTick: startTick, endTick};
      strokes.push(latest[level]);
    }
  }
  return strokes;
};

const strokesByNotes = new WeakMap();

/** Strokes are kept until the notes change, or the zoom halves or doubles. */
const strokesOf = (music, pxPerTick) => {
  const mergeTicks = 2 ** Math.ceil(Math.log2(MERGE_PX / pxPerTick));
  const key = `${music.loopTicks} ${music.hitsOnly} ${mergeTicks}`;
  if (strokesByNotes.get(music.notes)?.key !== key) {
    const strokes = makeStrokes(music, mergeTicks);
    strokesByNotes.set(music.notes, {key, strokes});
  }
  return strokesByNotes.get(music.notes).strokes;
};

/**
 * Draws the music, repeating, from `fromTick` to `toTick` of its own time, into
 * a box whose left edge is at `fromTick`.
 */
export const noteSketch = (
  music,
  {fromTick, toTick, pxPerTick, left, top, height},
) => {
  const strokes = strokesOf(music, pxPerTick);
  const {loopTicks} = music;
  const stepTicks = loopTicks * Math.ceil(CAP_PX / (loopTicks * pxPerTick));
  const right = left + (toTick - fromTick) * pxPerTick - CAP_PX;
  let path = '';
  for (let at = floorTick(fromTick, loopTicks); at < toTick; at += stepTicks) {
    for (const {level, startTick, endTick} of strokes) {
      const from =
        left + Math.max(at + startTick - fromTick, 0) * pxPerTick + CAP_PX;
      if (from > right) {
        break;
      }
      if (at + endTick > fromTick || at + startTick === fromTick) {
        const to = left + (at + endTick - fromTick) * pxPerTick - CAP_PX - 1;
        const y = top + height * (1 - level / (LEVELS - 1));
        const length = Math.max(Math.min(to, right) - from, 0.1);
        path += levelPath(from, y, length);
      }
    }
  }
  return path;
};
