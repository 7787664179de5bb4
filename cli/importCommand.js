import path from 'node:path';
import {noop} from 'lodash-es';
import {Files} from '../src/services/Files';
import {withTempFolder} from '../src/services/Files/tempFolder';
import {nameFromFile} from '../src/services/importing/pickedFile';
import {finishImports, prepareImport} from '../src/services/importing/prepare';
import {
  documentIn,
  readSong,
  stamped,
  startingSong,
  withProjectLock,
  writeSong,
} from '../src/services/projects/folder';
import {stopIfCancelled} from '../src/services/tasks';
import {reasonOf, say} from './output';
import {runJob} from './runJob';

const importAll = async (files, {folder, staging, signal}) => {
  const isNewProject = !(await Files.stat(documentIn(folder)));
  const song = isNewProject
    ? startingSong(nameFromFile(path.basename(files[0])))
    : await readSong(folder);
  const imports = [];
  for (const file of files) {
    const source = {path: path.resolve(file), name: path.basename(file)};
    const task = {folder: staging, signal, onProgress: noop};
    imports.push(
      await prepareImport(source, task).catch(error => {
        throw new Error(`${file}: ${reasonOf(error)}`);
      }),
    );
    stopIfCancelled(signal);
  }
  return finishImports(imports, {
    staging,
    folder,
    isNewProject,
    getSong: () => song,
    commit: filled => writeSong(folder, stamped(filled)),
  });
};

/** Either all the files come in, or none does. */
export const importCommand = async (files, {project}) => {
  const folder = path.resolve(project);
  const reports = await runJob(folder, ({signal}) =>
    withProjectLock(folder, () =>
      withTempFolder(staging => importAll(files, {folder, staging, signal})),
    ),
  );
  reports.forEach(say);
};
