/**
 * A kill gives no warning, and the document may be seconds behind. So each edit also leaves a memo
 * of what the document lacks, filed under the date of the save that it builds on.
 */
import {
  changeBetween,
  sizeOfChange,
  withChange,
} from '../../formats/project/changes';
import {readDocument} from '../../formats/project/read';
import {createDocumentWriter} from '../../formats/project/write';
import {Files} from '../Files';
import {paced} from '../paced';

/** Past either of these, saving the document is the cheaper way to be safe. */
const MAX_RECORDS = 2000;
const MAX_LENGTH = 400000;

const memoName = projectId => `unsaved-${projectId}`;

/** Null if there is too much to note. */
const memoText = (song, saves) => {
  const changes = saves
    .filter(save => save.song !== song)
    .map(save => [
      save.stored.project.modifiedAt,
      changeBetween(save.song, song),
    ]);
  if (changes.some(([, change]) => sizeOfChange(change) > MAX_RECORDS)) {
    return null;
  }
  const text = changes.length > 0 ? JSON.stringify(changes) : '';
  return text.length > MAX_LENGTH ? null : text;
};

/**
 * `saves` are the documents that a kill could leave on disk, as `{song, stored}`. Gives whether
 * the song is now safe.
 */
export const noteUnsaved = async (projectId, song, saves) => {
  const text = memoText(song, saves);
  return (
    text !== null &&
    Files.writeMemo(memoName(projectId), text).then(
      () => true,
      () => false,
    )
  );
};

export const forgetUnsaved = projectId => noteUnsaved(projectId, null, []);

/** Puts a song through all the checks of opening. */
function* reopened(song) {
  const pieces = [];
  for (const piece of createDocumentWriter()(song)) {
    pieces.push(piece);
    yield;
  }
  return yield* readDocument(pieces.join(''));
}

/** The stored song with the edits that a kill kept from its document. */
export const withUnsavedEdits = async (projectId, song) => {
  try {
    const text = await Files.readMemo(memoName(projectId));
    const change = new Map(JSON.parse(text || '[]')).get(
      song.project.modifiedAt,
    );
    return change ? await paced(reopened(withChange(song, change))) : song;
  } catch {
    // A memo that cannot be used must not keep the document from opening.
    return song;
  }
};
