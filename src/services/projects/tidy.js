import {fileUrisOf} from '../../formats/project/fileUri';
import {FACTORY_SOUNDS} from '../../music/kits/factory';
import {Files, UNFINISHED_SUFFIX} from '../Files';
import {DOCUMENT_NAME, PROJECTS, documentIn, folderOf} from './folder';
import {allVersions} from './versions';

const NEW_ID = /[\da-f]{12}/;
const FACTORY_NAMES = new Set(FACTORY_SOUNDS.map(({id}) => `${id}.wav`));

/** A file that the user put in the folder is not the app's to clear. */
const isOwnAudio = name =>
  FACTORY_NAMES.has(name) || (NEW_ID.test(name) && name.endsWith('.wav'));

/**
 * Clears the audio that neither `songs` nor any version needs, and what a kill left half written.
 * Call it only as the project's writer and while it has no undo steps.
 */
export const tidyProject = async (projectId, songs) => {
  const folder = folderOf(projectId);
  const versions = await allVersions(projectId);
  const knowsEveryNeed = versions.every(({fileUris}) => fileUris);
  const needed = new Set([
    ...songs.flatMap(fileUrisOf),
    ...versions.flatMap(({fileUris}) => fileUris),
  ]);
  for (const name of await Files.list(folder)) {
    const isUnused = knowsEveryNeed && isOwnAudio(name) && !needed.has(name);
    if (isUnused || name.endsWith(UNFINISHED_SUFFIX)) {
      await Files.remove(`${folder}/${name}`);
    }
  }
};

const isAbandoned = async folder =>
  !(await Files.list(folder)).some(name =>
    [DOCUMENT_NAME, 'versions'].includes(name),
  );

/** Clears the folders of projects that were killed before their first document was written. */
export const sweepAbandonedProjects = async () => {
  const ids = await Files.list(PROJECTS);
  for (const folder of ids.filter(id => NEW_ID.test(id)).map(folderOf)) {
    if (!(await Files.stat(documentIn(folder))) && (await Files.lock(folder))) {
      if (await isAbandoned(folder)) {
        await Files.remove(folder);
      }
      await Files.unlock(folder);
    }
  }
};
