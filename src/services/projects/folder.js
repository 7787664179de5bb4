/** A project's folder: its document, with its audio beside it. The command line uses it too. */
import {readDocument} from '../../formats/project/read';
import {createDocumentWriter} from '../../formats/project/write';
import {MAX_DOCUMENT_BYTES} from '../../music/limits';
import {Refusal} from '../../music/Refusal';
import {withProjectFields} from '../../music/song/change';
import {newSong} from '../../music/song/newSong';
import {newId} from '../../utils/newId';
import {Files} from '../Files';
import {paced} from '../paced';

export const PROJECTS = 'projects';
export const DOCUMENT_NAME = 'project.json';

export const folderOf = projectId => `${PROJECTS}/${projectId}`;
export const documentIn = folder => `${folder}/${DOCUMENT_NAME}`;

export const startingSong = (name, id = newId()) => {
  const now = new Date().toISOString();
  return newSong({id, name, createdAt: now, modifiedAt: now});
};

export const documentTooLarge = () =>
  new Refusal(
    `A project file may be at most ${MAX_DOCUMENT_BYTES / 2 ** 20} MB.`,
  );

export const readSong = async folder => {
  const found = await Files.stat(documentIn(folder));
  if (!found) {
    throw new Refusal(`There is no ${DOCUMENT_NAME} in this folder.`);
  }
  if (found.size > MAX_DOCUMENT_BYTES) {
    throw documentTooLarge();
  }
  return paced(readDocument(await Files.readText(documentIn(folder))));
};

/** A song as it is to be written now. No two saves in a row share a date, so it names the save. */
export const stamped = (song, lastModifiedAt = song.project.modifiedAt) => {
  const nowMs = Date.now();
  const isTaken = nowMs === Date.parse(lastModifiedAt);
  return withProjectFields(song, {
    modifiedAt: new Date(isTaken ? nowMs + 1 : nowMs).toISOString(),
  });
};

/** A document too large to open must not take the place of one that opens. */
function* withinLimit(pieces) {
  let length = 0;
  for (const piece of pieces) {
    length += piece.length;
    if (length > MAX_DOCUMENT_BYTES) {
      throw documentTooLarge();
    }
    yield piece;
  }
}

export const writeSong = (folder, song, piecesOf = createDocumentWriter()) =>
  Files.write(documentIn(folder), withinLimit(piecesOf(song)));

export const lockProject = async folder => {
  if (!(await Files.lock(folder))) {
    throw new Refusal(
      'This project is in use in another tab or window. Close it there first.',
    );
  }
};

/** Runs `work()` as the folder's only writer. */
export const withProjectLock = async (folder, work) => {
  await lockProject(folder);
  try {
    return await work();
  } finally {
    await Files.unlock(folder);
  }
};
