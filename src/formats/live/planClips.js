/** A song's clips in Live's terms. See ./clipBasics for the fields. */
import {dbToGain} from '../../music/params/decibels';
import {patternsOf} from '../../music/patterns/patternEdits';
import {
  clipEndTick,
  clipStartTick,
  notesOf,
  patternTicks,
} from '../../music/song/queries';
import {
  barsToTicks,
  secondsToTick,
  tempoAtTick,
  tickToSeconds,
} from '../../music/time';
import {beats} from './common';

/** Every track has a slot in every scene, so a far-off slot moves up. */
const LAST_FREE_SCENE = 255;

const spanOf = (clip, project) => ({
  startBeat: beats(clipStartTick(clip, project)),
  endBeat: beats(clipEndTick(clip, project)),
});

const wholePattern = (song, pattern) => {
  const length = beats(patternTicks(pattern, song.project));
  return {
    name: pattern.name,
    notes: notesOf(song, pattern.id),
    startBeat: 0,
    endBeat: length,
    from: 0,
    to: length,
    offset: 0,
    loops: true,
  };
};

export const patternClip = (song, clip) => {
  const whole = wholePattern(song, song.patterns[clip.patternId]);
  const offset = beats(clip.offsetTicks) % whole.to;
  return {...whole, ...spanOf(clip, song.project), offset};
};

/** A track's patterns by scene, with gaps. */
export const patternSlots = (song, trackId) => {
  const slots = [];
  for (const pattern of patternsOf(song, trackId)) {
    const wanted = Math.min(pattern.slotIndex, LAST_FREE_SCENE);
    slots[Math.max(wanted, slots.length)] = wholePattern(song, pattern);
  }
  return slots;
};

/** Live loops and fits only what is warped, and warped audio follows its tempo changes. */
export const needsWarping = clip => clip.loop || clip.fitBars !== null;

const secondsOf = file => file.frames / file.sampleRateHz;

const warpedTimes = (clip, file, project) => {
  const {startBeat, endBeat} = spanOf(clip, project);
  const songSecondsPerBeat =
    60 / tempoAtTick(clipStartTick(clip, project), project);
  const fileBeats = clip.fitBars
    ? beats(barsToTicks(clip.fitBars, project))
    : secondsOf(file) / songSecondsPerBeat;
  const secondsPerBeat = secondsOf(file) / fileBeats;
  const offset = clip.offsetSeconds / secondsPerBeat;
  return {
    startBeat,
    endBeat,
    secondsPerBeat,
    fadeIn: clip.fadeInSeconds / songSecondsPerBeat,
    fadeOut: clip.fadeOutSeconds / songSecondsPerBeat,
    ...(clip.loop
      ? {from: 0, to: fileBeats, offset: offset % fileBeats}
      : {from: offset, to: offset + endBeat - startBeat, offset: 0}),
  };
};

/** The clip ends with its file, if that comes first. */
const plainTimes = (clip, file, project) => {
  const startTick = clipStartTick(clip, project);
  const startSeconds = tickToSeconds(startTick, project);
  const seconds = Math.min(
    tickToSeconds(clipEndTick(clip, project), project) - startSeconds,
    secondsOf(file) - clip.offsetSeconds,
  );
  const endTick = secondsToTick(startSeconds + seconds, project);
  return {
    startBeat: beats(startTick),
    endBeat: beats(Math.min(endTick, clipEndTick(clip, project))),
    secondsPerBeat: 60 / tempoAtTick(startTick, project),
    fadeIn: clip.fadeInSeconds,
    fadeOut: clip.fadeOutSeconds,
    from: clip.offsetSeconds,
    to: clip.offsetSeconds + seconds,
    offset: 0,
  };
};

/** `file` is `{name, path, size, modifiedMs, frames, sampleRateHz}`. */
export const fileClip = (clip, file, project) => ({
  file,
  name: clip.name ?? file.name,
  gain: dbToGain(clip.gainDb),
  loops: clip.loop,
  isWarped: needsWarping(clip),
  ...(needsWarping(clip) ? warpedTimes : plainTimes)(clip, file, project),
});
