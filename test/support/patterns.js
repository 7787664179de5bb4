/** A song of one pattern, for tests of what is done inside it. */
import {notesOf} from '../../src/music/song/queries';
import {buildSong} from './songs';

export const PATTERN = {patternId: 't0-p0', idSeed: 'new'};

/** The pattern's notes that were given at these places in the list. */
export const choose = (...indexes) => ({
  ...PATTERN,
  noteIds: indexes.map(index => `${PATTERN.patternId}-n${index}`),
});

export const songOf = (notes, project) =>
  buildSong({...project, tracks: [{notes}]});

/** One field of each note, or a list of several. */
export const fieldsIn = (song, ...names) =>
  notesOf(song, PATTERN.patternId).map(note =>
    names.length === 1 ? note[names[0]] : names.map(name => note[name]),
  );
