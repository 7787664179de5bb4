import {clipsOf} from '../../../../music/song/queries';

const TIMING = ['tempo', 'tempoChanges', 'timeSigNum', 'timeSigDen'];

/** Compares two sets of a lane's props, so that an edit elsewhere in the song does not redraw it. */
export const drawsSameClips = (before, {song, track, span}) =>
  before.track === track &&
  before.span === span &&
  before.song.audioFiles === song.audioFiles &&
  before.song.clips[track.id] === song.clips[track.id] &&
  TIMING.every(key => before.song.project[key] === song.project[key]) &&
  clipsOf(song, track.id).every(
    ({patternId}) =>
      before.song.patterns[patternId] === song.patterns[patternId] &&
      before.song.notes[patternId] === song.notes[patternId],
  );
