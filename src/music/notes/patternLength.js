import {partition} from 'lodash-es';
import {repeatPoints} from '../automation/points';
import {MAX_BARS, MAX_PATTERN_BARS} from '../limits';
import {Refusal} from '../Refusal';
import {withEntry, withFields} from '../song/change';
import {idsFrom} from '../song/ids';
import {clipsOf, lanesOf, notesOf} from '../song/queries';
import {barsToTicks, ticksToBars} from '../time';
import {patternEndTick, withNotes} from './noteList';

/** A clip that played all of its pattern goes on doing so, as far as the next clip lets it. */
const withClipsGrown = (song, pattern, {fromTicks, toTicks}) => {
  const clips = clipsOf(song, pattern.trackId);
  const grown = clips.map((clip, at) => {
    const playedAll =
      clip.patternId === pattern.id &&
      barsToTicks(clip.lengthBars, song.project) >= fromTicks;
    const lengthBars = Math.min(
      ticksToBars(toTicks, song.project),
      (clips[at + 1]?.startBar ?? MAX_BARS) - clip.startBar,
    );
    return playedAll && lengthBars > clip.lengthBars
      ? {...clip, lengthBars}
      : clip;
  });
  return grown.some((clip, at) => clip !== clips[at])
    ? withEntry(song, 'clips', pattern.trackId, grown)
    : song;
};

/** Changes the pattern's own length, and none of its clips. */
export const withLengthTicks = (song, patternId, ticks) => {
  const bars = ticksToBars(ticks, song.project);
  if (bars <= 0 || bars > MAX_PATTERN_BARS) {
    throw new Refusal(`A pattern is 1 to ${MAX_PATTERN_BARS} bars long.`);
  }
  return withFields(song, 'patterns', patternId, {
    lengthBars: Math.ceil(bars),
    lengthTicks: Number.isInteger(bars) ? null : ticks,
  });
};

const withPatternTicks = (song, patternId, toTicks) =>
  withClipsGrown(
    withLengthTicks(song, patternId, toTicks),
    song.patterns[patternId],
    {
      fromTicks: patternEndTick(song, patternId),
      toTicks,
    },
  );

/** Notes past the new end are kept. */
export const setPatternBars = (song, {patternId, lengthBars}) =>
  withPatternTicks(song, patternId, barsToTicks(lengthBars, song.project));

/** Adds whole bars until the pattern lasts at least `ticks`. */
export const growPatternTo = (song, patternId, ticks) =>
  ticks <= patternEndTick(song, patternId)
    ? song
    : setPatternBars(song, {
        patternId,
        lengthBars: Math.ceil(ticksToBars(ticks, song.project)),
      });

/** Twice as long, and sounding the same: notes and lanes repeat, and silent notes stay past the end. */
export const doublePattern = (song, {patternId, idSeed}) => {
  const {trackId} = song.patterns[patternId];
  const endTick = patternEndTick(song, patternId);
  const nextId = idsFrom(idSeed);
  const later = note => ({...note, startTick: note.startTick + endTick});
  const [heard, silent] = partition(
    notesOf(song, patternId),
    note => note.startTick < endTick,
  );
  const doubled = withNotes(
    withPatternTicks(song, patternId, endTick * 2),
    patternId,
    heard.concat(
      heard.map(note => ({...later(note), id: nextId()})),
      silent.map(later),
    ),
  );
  const lanes = lanesOf(song, trackId);
  const isInPattern = lane => lane.patternId === patternId;
  return lanes.some(isInPattern)
    ? withEntry(
        doubled,
        'lanes',
        trackId,
        lanes.map(lane =>
          isInPattern(lane)
            ? {...lane, points: repeatPoints(lane.points, endTick)}
            : lane,
        ),
      )
    : doubled;
};
