import {compact, min, sumBy, uniqBy} from 'lodash-es';
import {MAX_PADS} from '../../music/limits';
import {Refusal} from '../../music/Refusal';
import {counted} from '../../utils/counted';
import {readParts} from './readParts';
import {readTiming} from './readTiming';
import {readTracks} from './readTracks';

const lacksPads = ({isDrums, notes}) =>
  isDrums && uniqBy(notes, 'pitch').length > MAX_PADS;

/**
 * The music in a MIDI file, in the song's ticks: `{timing, parts, leftOut}`. The last names what
 * the file holds that a song cannot.
 */
export const readMidi = bytes => {
  const file = readTracks(bytes);
  const {counts} = file;
  if (counts.note === 0) {
    throw new Refusal('The file holds no notes.');
  }
  const firstNoteTick = min(file.tracks.map(({notes}) => notes[0]?.startTick));
  const {toTick, timing, lostMeters} = readTiming(file, firstNoteTick);
  const parts = readParts(file, toTick);
  const lostPrograms = sumBy(parts, 'lostPrograms');
  return {
    timing,
    parts,
    leftOut: compact([
      lostMeters && counted(lostMeters, 'meter change'),
      lostPrograms && counted(lostPrograms, 'program change'),
      parts.some(part => part.losesControls) &&
        'the settings of a track’s other channels',
      parts.some(lacksPads) && `sounds for drums past the first ${MAX_PADS}`,
      counts.keyPressure && 'key pressure',
      counts.marker && counted(counts.marker, 'marker'),
      counts.lyric && 'lyrics',
      counts.sysEx && counted(counts.sysEx, 'SysEx message'),
    ]),
  };
};
