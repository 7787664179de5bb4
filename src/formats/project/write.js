import {chunk} from 'lodash-es';
import {allStrips} from '../../music/routing';
import {
  clipsOf,
  inOrder,
  lanesOf,
  notesOf,
  slotsOf,
} from '../../music/song/queries';
import {FORMAT_VERSION} from './schema';

/** A piece this long takes a phone a few milliseconds to make. */
const PIECE_LENGTH = 1 << 19;
const RECORDS_AT_ONCE = 500;

/** Each list of the document, as the groups of records that the song holds it in. */
const groupsByList = song => {
  const tracks = inOrder(song.tracks);
  const patterns = Object.values(song.patterns);
  const each = (owners, recordsOf) => owners.map(({id}) => recordsOf(song, id));
  return {
    tracks: [tracks],
    buses: [inOrder(song.buses)],
    patterns: [patterns],
    notes: each(patterns, notesOf),
    clips: each(tracks, clipsOf),
    automationLanes: each(allStrips(song), lanesOf),
    kits: [Object.values(song.kits)],
    samples: [Object.values(song.samples)],
    audioFiles: [Object.values(song.audioFiles)],
    pluginSlots: each(allStrips(song), slotsOf),
    midiMappings: [song.midiMappings],
  };
};

function* textsOf(records) {
  for (const some of chunk(records, RECORDS_AT_ONCE)) {
    yield some.map(record => JSON.stringify(record)).join(',\n');
  }
}

/**
 * Gives a function from a song to the text of its project.json, one record to a line. The text
 * comes in pieces that are made on demand, and what the last song shared with this one is not made
 * again.
 */
export const createDocumentWriter = () => {
  let lastTexts = new Map();

  return function* piecesOf(song) {
    const texts = new Map();
    let piece = JSON.stringify({
      formatVersion: FORMAT_VERSION,
      project: song.project,
      ...song.unknownFields,
    }).slice(0, -1);

    for (const [name, groups] of Object.entries(groupsByList(song))) {
      piece += `,\n"${name}":[`;
      let separator = '\n';
      for (const records of groups) {
        const made = [];
        for (const text of lastTexts.get(records) ?? textsOf(records)) {
          made.push(text);
          piece += separator + text;
          separator = ',\n';
          if (piece.length >= PIECE_LENGTH) {
            yield piece;
            piece = '';
          }
        }
        texts.set(records, made);
      }
      piece += ']';
    }
    lastTexts = texts;
    yield `${piece}}\n`;
  };
};
