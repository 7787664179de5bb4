import {compact, isMatch, sortBy, sumBy, uniq} from 'lodash-es';
import {readMidi} from '../../formats/midi/read';
import {isMidi} from '../../formats/midi/scan';
import {withHeadroomFor, withScore} from '../../music/importing/withScore';
import {MAX_MIDI_FILE_BYTES} from '../../music/limits';
import {Refusal} from '../../music/Refusal';
import {withProjectFields} from '../../music/song/change';
import {counted} from '../../utils/counted';
import {newId} from '../../utils/newId';
import {Files} from '../Files';
import {bringDrums} from '../library';
import {paced} from '../paced';

const pitchesOf = ({notes}) => sortBy(uniq(notes.map(({pitch}) => pitch)));

const prepare = async ({path, size}, {folder, signal}) => {
  if (size > MAX_MIDI_FILE_BYTES) {
    throw new Refusal(
      `A MIDI file may be at most ${MAX_MIDI_FILE_BYTES / 2 ** 20} MB.`,
    );
  }
  const {timing, markers, leftOut, ...score} = await paced(
    readMidi(await Files.read(path, 0, size)),
    signal,
  );
  const parts = [];
  for (const part of score.parts) {
    parts.push(
      part.isDrums
        ? {...part, ...(await bringDrums(pitchesOf(part), folder))}
        : part,
    );
  }
  const noteCount = sumBy(parts, 'notes.length');

  return async (song, {setsTiming}) => {
    const timed = setsTiming
      ? withHeadroomFor(
          withProjectFields(song, {...timing, markers}),
          parts.length,
        )
      : song;
    return {
      song: await paced(withScore(timed, {parts, idSeed: newId()}), signal),
      added: `${counted(parts.length, 'track')}, ${counted(noteCount, 'note')}`,
      leftOut: compact([
        !isMatch(timed.project, timing) && 'its tempo and meter',
        !setsTiming && markers.length > 0 && 'its markers',
        ...leftOut,
      ]),
    };
  };
};

export const midiImporter = {recognises: isMidi, prepare, hasTiming: true};
