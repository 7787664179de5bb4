import {mapValues, sortedIndexBy, uniq, uniqBy} from 'lodash-es';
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
    const span = {
      startTick: stretched(old.startTick),
      endTick: stretched(old.endTick),
    };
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

/** The stretch of a pattern that a clip plays; with no clip, all of it. */
const windowOf = (song, patternId, clip) => {
  const loopTicks = patternTicks(song.patterns[patternId], song.project);
  return {
    loopTicks,
    offsetTicks: clip?.offsetTicks ?? 0,
    heardTicks: clip ? lengthTicksOf(clip, song.project) : loopTicks,
  };
};

const isHeardIn = ({loopTicks, offsetTicks, heardTicks}, {startTick}) =>
  startTick < loopTicks &&
  wrapTick(startTick - offsetTicks, loopTicks) < heardTicks;

const edgesOf = ({loopTicks, offsetTicks, heardTicks}) => [
  loopTicks,
  wrapTick(offsetTicks, loopTicks),
  wrapTick(offsetTicks + heardTicks, loopTicks),
];

/** Between two edges all notes fare alike, so only the first after each edge is tried. */
const hidesAny = (notes, was, now) =>
  uniq([0, ...edgesOf(was), ...edgesOf(now)]).some(startTick => {
    const note = notes[sortedIndexBy(notes, {startTick}, it => it.startTick)];
    return note && isHeardIn(was, note) && !isHeardIn(now, note);
  });

const heardUntilSeconds = (song, clip) =>
  Math.min(
    fileSecondsAt(song, clip, clipEndTick(clip, song.project)),
    clip.loop ? Infinity : fileSecondsOf(song, clip),
  );

/** Less than a tick at any tempo that can be set. */
const SAME_SECONDS = 1e-4;

const losesSound = (before, after) => {
  const losesFromPattern = id => {
    const [was, now] = [windowOf(before, id), windowOf(after, id)];
    return (
      now.loopTicks < was.loopTicks && hidesAny(notesOf(before, id), was, now)
    );
  };
  const losesFromClip = (clip, changed) => {
    const id = clip.patternId;
    if (!id) {
      return (
        heardUntilSeconds(after, changed) <
        heardUntilSeconds(before, clip) - SAME_SECONDS
      );
    }
    const now = windowOf(after, id, changed);
    // A clip that plays all of its pattern loses only what the pattern does.
    return (
      now.heardTicks < now.loopTicks &&
      hidesAny(notesOf(before, id), windowOf(before, id, clip), now)
    );
  };
  const losesFromTrack = ([trackId, clips]) => {
    const changed = after.clips[trackId];
    return (
      changed.length < clips.length ||
      clips.some((clip, at) => losesFromClip(clip, changed[at]))
    );
  };
  return (
    Object.keys(before.patterns).some(losesFromPattern) ||
    Object.entries(before.clips).some(losesFromTrack)
  );
};

const barRatio = (song, meter) =>
  ticksPerBar(meter) / ticksPerBar(song.project);

/**
 * The song with its bars kept. Null if that would hide a note or cut audio, or would pad out a
 * pattern whose sound was kept through an earlier change.
 */
const keepingBarsUnharmed = (song, meter, ratio) => {
  if (Object.values(song.patterns).some(it => it.lengthTicks)) {
    return null;
  }
  const changed = keepingBars(song, meter, ratio);
  return losesSound(song, changed) ? null : changed;
};

export const meterNeedsChoice = (song, meter) => {
  const ratio = barRatio(song, meter);
  return ratio !== 1 && !keepingBarsUnharmed(song, meter, ratio);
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
  if (keep === 'bars') {
    return keepingBars(song, meter, ratio);
  }
  const unharmed = keep ? null : keepingBarsUnharmed(song, meter, ratio);
  return unharmed ?? keepingSound(song, meter, ratio);
};
