import {keyBy, mapValues, uniqBy} from 'lodash-es';
import {
  barsOfSpan,
  fileSecondsAt,
  fileSecondsOf,
  spanOf,
} from '../clips/clipSpans';
import {wrapTick} from '../grid';
import {
  MAX_BARS,
  MAX_PATTERN_BARS,
  MAX_TIME_SIG_NUM,
  TIME_SIG_DENS,
} from '../limits';
import {Refusal} from '../Refusal';
import {withProjectFields} from '../song/change';
import {clipEndTick, notesOf, patternTicks} from '../song/queries';
import {ticksPerBar} from '../time';

/** The parts of a song that a change of meter touches. */
export const METERED_PARTS = ['project', 'patterns', 'clips', 'lanes'];

const mapLists = (table, change) => mapValues(table, list => list.map(change));

const lengthTicksOf = (clip, meter) => {
  const {startTick, endTick} = spanOf(clip, meter);
  return endTick - startTick;
};

/** Everything stays in its bar, so whatever is held in song ticks is stretched by `ratio`. */
const keepingBars = (song, meter, ratio) => {
  const stretched = tick => Math.round(tick * ratio);
  const stretch = item => ({...item, tick: stretched(item.tick)});
  const stretchClip = clip => {
    const old = spanOf(clip, song.project);
    const span = mapValues(old, stretched);
    const offsetTicks =
      span.startTick - stretched(old.startTick - clip.offsetTicks);
    return span.endTick > span.startTick
      ? [{...clip, ...barsOfSpan(span, meter), offsetTicks}]
      : [];
  };
  const tempoChanges = uniqBy(song.project.tempoChanges.map(stretch), 'tick');
  return {
    ...song,
    project: {
      ...song.project,
      ...meter,
      tempoChanges: tempoChanges.filter(({tick}) => tick > 0),
    },
    patterns: mapValues(song.patterns, pattern =>
      pattern.lengthTicks ? {...pattern, lengthTicks: null} : pattern,
    ),
    clips: mapValues(song.clips, clips => clips.flatMap(stretchClip)),
    lanes: mapLists(song.lanes, lane =>
      lane.patternId ? lane : {...lane, points: lane.points.map(stretch)},
    ),
  };
};

/** Everything stays at its tick, so whatever is held in bars is divided by `ratio`. */
const keepingSound = (song, meter, ratio) => {
  const {project} = song;
  const loopEndBar = Math.min(Math.ceil(project.loopEndBar / ratio), MAX_BARS);
  return {
    ...song,
    project: {
      ...project,
      ...meter,
      loopStartBar: Math.min(
        Math.floor(project.loopStartBar / ratio),
        loopEndBar - 1,
      ),
      loopEndBar,
      markers: project.markers.map(it => ({...it, bar: it.bar / ratio})),
    },
    patterns: mapValues(song.patterns, pattern => {
      const ticks = patternTicks(pattern, project);
      const barTicks = ticksPerBar(meter);
      const lengthBars = Math.min(
        Math.ceil(ticks / barTicks),
        MAX_PATTERN_BARS,
      );
      const lengthTicks = lengthBars * barTicks === ticks ? null : ticks;
      return {...pattern, lengthBars, lengthTicks};
    }),
    clips: mapLists(song.clips, clip => ({
      ...clip,
      ...barsOfSpan(spanOf(clip, project), meter),
      fitBars: clip.fitBars && clip.fitBars / ratio,
    })),
  };
};

/** Gives the test of whether a clip plays a note; with no clip, whether its pattern does. */
const playsNote = (song, patternId, clip) => {
  const loopTicks = patternTicks(song.patterns[patternId], song.project);
  const heardTicks = clip ? lengthTicksOf(clip, song.project) : loopTicks;
  return ({startTick}) =>
    startTick < loopTicks &&
    wrapTick(startTick - (clip?.offsetTicks ?? 0), loopTicks) < heardTicks;
};

const heardUntilSeconds = (song, clip) =>
  Math.min(
    fileSecondsAt(song, clip, clipEndTick(clip, song.project)),
    clip.loop ? Infinity : fileSecondsOf(song, clip),
  );

/** Less than a tick at any tempo that can be set. */
const SAME_SECONDS = 1e-4;

const losesSound = (before, after) => {
  const hidesNote = (patternId, clipBefore, clipAfter) => {
    const played = playsNote(before, patternId, clipBefore);
    const plays = playsNote(after, patternId, clipAfter);
    return notesOf(before, patternId).some(it => played(it) && !plays(it));
  };
  const changedClips = keyBy(Object.values(after.clips).flat(), 'id');
  const losesFromClip = clip => {
    const changed = changedClips[clip.id];
    if (!changed) {
      return true;
    }
    return clip.patternId
      ? hidesNote(clip.patternId, clip, changed)
      : heardUntilSeconds(after, changed) <
          heardUntilSeconds(before, clip) - SAME_SECONDS;
  };
  return (
    Object.keys(before.patterns).some(patternId => hidesNote(patternId)) ||
    Object.values(before.clips).some(clips => clips.some(losesFromClip))
  );
};

const barRatio = (song, meter) =>
  ticksPerBar(meter) / ticksPerBar(song.project);

/**
 * Whether keeping the bars in a new meter would hide a note or cut audio, or would pad out a
 * pattern whose sound was kept through an earlier change.
 */
export const meterNeedsChoice = (song, meter) => {
  const ratio = barRatio(song, meter);
  const padsPattern = Object.values(song.patterns).some(it => it.lengthTicks);
  return (
    ratio !== 1 &&
    (padsPattern || losesSound(song, keepingBars(song, meter, ratio)))
  );
};

/**
 * Notes always keep their ticks. `keep` is 'bars' or 'sound'; without it the bars are kept unless
 * that would lose something.
 */
export const withMeter = (song, {timeSigNum, timeSigDen, keep}) => {
  if (
    !Number.isInteger(timeSigNum) ||
    timeSigNum < 1 ||
    timeSigNum > MAX_TIME_SIG_NUM ||
    !TIME_SIG_DENS.includes(timeSigDen)
  ) {
    throw new Refusal('A time signature runs from 1/2 to 32/16.');
  }
  const meter = {timeSigNum, timeSigDen};
  const ratio = barRatio(song, meter);
  if (ratio === 1) {
    return withProjectFields(song, meter);
  }
  const keepsSound = keep ? keep === 'sound' : meterNeedsChoice(song, meter);
  return (keepsSound ? keepingSound : keepingBars)(song, meter, ratio);
};
