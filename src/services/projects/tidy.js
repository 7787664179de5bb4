import {fileUrisOf} from '../../formats/project/fileUri';
import {Files, UNFINISHED_SUFFIX} from '../Files';
import {DOCUMENT_NAME, PROJECTS, documentIn, folderOf} from './folder';
import {allVersions} from './versions';

/** Only the app puts files in these, so it may take them out again. */
const AUDIO_FOLDERS = ['audio', 'samples'];

const MADE_BY_THE_APP = /^[\da-f]{12}$/;

/**
 * Clears the audio that neither `songs` nor any version needs, and what a kill left half written.
 * Call it only as the project's writer and while it has no undo steps.
 */
export const tidyProject = async (projectId, songs) => {
  const folder = folderOf(projectId);
  for (const name of await Files.list(folder)) {
    if (name.endsWith(UNFINISHED_SUFFIX)) {
      await Files.remove(`${folder}/${name}`);
    }
  }
  const versions = await allVersions(projectId);
  if (versions.some(({fileUris}) => !fileUris)) {
    return;
  }
  const needed = new Set(
    [
      ...songs.flatMap(fileUrisOf),
      ...versions.flatMap(({fileUris}) => fileUris),
    ].map(uri => uri.normalize().toLowerCase().split('/', 2).join('/')),
  );
  for (const audioFolder of AUDIO_FOLDERS) {
    for (const name of await Files.list(`${folder}/${audioFolder}`)) {
      const uri = `${audioFolder}/${name}`;
      if (!needed.has(uri.normalize().toLowerCase())) {
        await Files.remove(`${folder}/${uri}`);
      }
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
  for (const folder of ids
    .filter(id => MADE_BY_THE_APP.test(id))
    .map(folderOf)) {
    if (!(await Files.stat(documentIn(folder))) && (await Files.lock(folder))) {
      if (await isAbandoned(folder)) {
        await Files.remove(folder);
      }
      await Files.unlock(folder);
    }
  }
};
