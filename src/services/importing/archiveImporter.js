import {mapValues, minBy, sumBy} from 'lodash-es';
import {
  fileUrisOf,
  isInsideFolder,
  plainUri,
} from '../../formats/project/fileUri';
import {MAX_DOCUMENT_BYTES} from '../../music/limits';
import {Refusal} from '../../music/Refusal';
import {counted} from '../../utils/counted';
import {newId} from '../../utils/newId';
import {partOfTask} from '../exporting/taskParts';
import {Files} from '../Files';
import {
  DOCUMENT_NAME,
  documentIn,
  documentTooLarge,
  readSong,
} from '../projects/folder';
import {extractEntry, isZip, listZip} from '../zip/readZip';
import {MAX_ZIPPED_BYTES} from '../zip/writeZip';

/** Room for tags and pictures, and then for eight channels of 64 bits at 192 kHz. */
const MAX_TAG_BYTES = 1 << 24;
const MAX_BYTES_PER_MS = 8 * 8 * 192;

/** A zip of a project's folder has everything one level down. */
const findDocument = entries =>
  minBy(
    entries.filter(({name}) => name.split('/').pop() === DOCUMENT_NAME),
    'name.length',
  );

const checkEntries = async (entries, documentEntry) => {
  const stray = entries.find(
    ({name}) => name !== './' && !isInsideFolder(name),
  );
  if (stray) {
    throw new Refusal(`The archive holds a path outside itself: ${stray.name}`);
  }
  if (documentEntry.size > MAX_DOCUMENT_BYTES) {
    throw documentTooLarge();
  }
  const totalBytes = sumBy(entries, 'size');
  if (totalBytes > MAX_ZIPPED_BYTES) {
    throw new Refusal('An archive may unpack to at most 4 GB.');
  }
  if (totalBytes > (await Files.usage()).freeBytes) {
    throw new Refusal('There is not enough free space to unpack the archive.');
  }
};

const checkSounds = (song, entryOf) => {
  for (const sound of [song.samples, song.audioFiles].flatMap(Object.values)) {
    const room = MAX_TAG_BYTES + sound.durationMs * MAX_BYTES_PER_MS;
    if (entryOf(sound.fileUri)?.size > room) {
      throw new Refusal(
        `${sound.fileUri} unpacks to far more than a sound of its length.`,
      );
    }
  }
};

/** No name from the archive becomes a path here unless it is as plain as the app's own. */
const localUriFor = uri =>
  /^[\da-z-]{1,60}\.wav$/.test(uri) ? uri : `${newId()}.wav`;

const prepare = async (file, task) => {
  const {folder} = task;
  const entries = await listZip(file);
  const documentEntry = findDocument(entries);
  if (!documentEntry) {
    return null;
  }
  await checkEntries(entries, documentEntry);
  await extractEntry(documentEntry, documentIn(folder), {signal: task.signal});
  const song = await readSong(folder);

  const root = documentEntry.name.slice(0, -DOCUMENT_NAME.length);
  const keyOf = name => plainUri(name).normalize();
  const byName = new Map(entries.map(entry => [keyOf(entry.name), entry]));
  const entryOf = uri => byName.get(keyOf(root + uri));
  checkSounds(song, entryOf);

  const localUris = new Map(
    fileUrisOf(song).map(uri => [uri, localUriFor(uri)]),
  );
  const found = fileUrisOf(song).filter(entryOf);
  for (const [at, uri] of found.entries()) {
    await extractEntry(
      entryOf(uri),
      `${folder}/${localUris.get(uri)}`,
      partOfTask(task, at / found.length, (at + 1) / found.length),
    );
  }

  const moved = table =>
    mapValues(table, it => ({...it, fileUri: localUris.get(it.fileUri)}));
  const missing = localUris.size - found.length;
  return () => ({
    song: {
      ...song,
      samples: moved(song.samples),
      audioFiles: moved(song.audioFiles),
    },
    added: `the project “${song.project.name}”, with ${counted(found.length, 'sound')}`,
    leftOut: missing > 0 ? [`${counted(missing, 'sound')} that it lacks`] : [],
  });
};

/** Its `prepare` gives null for a zip that is no project, such as a spreadsheet. */
export const archiveImporter = {recognises: isZip, prepare, isProject: true};
