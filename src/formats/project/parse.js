import {DamagedDocument} from './check';

const NOTES_OPENING = '\n"notes":[\n';
const NOTES_CLOSING = '],\n"clips":[';
const PIECE_LENGTH = 1 << 17;
const PLACEHOLDER = '\0notes';

/**
 * The app writes one note to a line, and no JSON string holds a line break, so the notes can be
 * parsed a piece at a time. Gives null, or throws, for text that is laid out in another way.
 */
function* parseInPieces(text) {
  const opening = text.indexOf(NOTES_OPENING);
  const end = text.lastIndexOf(NOTES_CLOSING);
  if (opening < 0 || end < opening) {
    return null;
  }
  const start = opening + NOTES_OPENING.length;
  const rest = JSON.parse(
    text.slice(0, start) + JSON.stringify(PLACEHOLDER) + text.slice(end),
  );
  if (rest.notes[0] !== PLACEHOLDER) {
    return null;
  }
  const notes = [];
  for (let from = start; from < end;) {
    yield;
    const cut = text.indexOf(',\n{', from + PIECE_LENGTH);
    const to = cut < 0 ? end : Math.min(cut, end);
    JSON.parse(`[${text.slice(from, to)}]`).forEach(note => notes.push(note));
    from = to + 1;
  }
  return {...rest, notes};
}

const parseWhole = text => {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new DamagedDocument(
      text === '' ? 'it is empty' : `it is not valid JSON (${error.message})`,
    );
  }
};

/** Null stands for a file that is not UTF-8. */
export function* parseDocument(text) {
  if (text === null || text.includes('\0')) {
    throw new DamagedDocument('it is not UTF-8 text');
  }
  let parsed = null;
  try {
    parsed = yield* parseInPieces(text);
  } catch {
    // Parsing the whole tells whether it is damaged, and where.
  }
  return parsed ?? parseWhole(text);
}
