import {Refusal} from '../../music/Refusal';
import {filesImported} from '../../stores/edits/project';
import {selectFolder, selectSong} from '../../stores/selector';
import {counted} from '../../utils/counted';
import {partOfTask} from '../exporting/taskParts';
import {Files} from '../Files';
import {withTempFolder} from '../Files/tempFolder';
import {notify, notifyFailure} from '../notices';
import {openProject} from '../projects';
import {addProject} from '../projects/shelf';
import {runTask, stopIfCancelled} from '../tasks';
import {isZip} from '../zip/readZip';
import {UnsupportedFile, headOf, nameFromFile} from './pickedFile';
import {finishImports, prepareImport} from './prepare';

const describeFailure = ({name, error}) =>
  error instanceof UnsupportedFile
    ? `${name} is not a WAV, AIFF, M4A, MP3 or MIDI file.`
    : `${name}: ${error.message}`;

/** One notice tells all, so that news of a success cannot hide a failure. */
const announce = ({reports, failures}) => {
  const detail = [...failures.map(describeFailure), ...reports].join('\n');
  if (failures.length === 0) {
    const title = `Imported ${counted(reports.length, 'file')}`;
    notify({tone: 'success', title, detail});
  } else if (failures.every(({error}) => error instanceof UnsupportedFile)) {
    notify({tone: 'error', title: failures[0].error.message, detail});
  } else {
    const title = `Could not import ${counted(failures.length, 'file')}`;
    notify({tone: 'error', title, detail});
  }
};

const intoOpenSong = (imports, {staging, folder}, {dispatch, getState}) =>
  finishImports(imports, {
    staging,
    folder,
    isNewProject: false,
    getSong: () => {
      if (selectFolder(getState()) !== folder) {
        throw new Refusal('The project was closed before the import ended.');
      }
      return selectSong(getState());
    },
    commit: song => dispatch(filesImported({song})),
  });

const intoNewProject = async (imports, staging) => {
  let reports;
  const projectId = await addProject({
    name: nameFromFile(imports[0].name),
    build: async ({song, folder}) => {
      let built;
      reports = await finishImports(imports, {
        staging,
        folder,
        isNewProject: true,
        getSong: () => song,
        commit: filled => (built = filled),
      });
      return built;
    },
  });
  return {reports, projectId};
};

/** Into the open song if `folder` is its own, and into a new project if it is null. */
const importBatch = ({files, folder}, store, {signal, onProgress}) =>
  withTempFolder(async staging => {
    const imports = [];
    const failures = [];
    for (const [index, file] of files.entries()) {
      const task = {
        folder: staging,
        signal,
        onProgress: share =>
          onProgress((index + share) / files.length, `Importing ${file.name}`),
      };
      task.onProgress(0);
      try {
        imports.push(await prepareImport(file, task));
      } catch (error) {
        failures.push({name: file.name, error});
      }
      stopIfCancelled(signal);
    }
    if (imports.length === 0) {
      return {reports: [], failures};
    }
    return folder
      ? {
          reports: await intoOpenSong(imports, {staging, folder}, store),
          failures,
        }
      : {...(await intoNewProject(imports, staging)), failures};
  });

const isArchive = ({path}) => headOf(path).then(isZip, () => false);

/** Each archive is a project of its own, and all other files go together. */
const importAll = async (files, store, task) => {
  const folder = selectFolder(store.getState());
  const areArchives = await Promise.all(files.map(isArchive));
  const batches = [
    ...files
      .filter((file, at) => areArchives[at])
      .map(archive => ({files: [archive], folder: null})),
    {files: files.filter((file, at) => !areArchives[at]), folder},
  ].filter(batch => batch.files.length > 0);
  const outcomes = [];
  for (const [at, batch] of batches.entries()) {
    const part = partOfTask(
      task,
      at / batches.length,
      (at + 1) / batches.length,
    );
    outcomes.push(await importBatch(batch, store, part));
  }
  return {
    reports: outcomes.flatMap(({reports}) => reports),
    failures: outcomes.flatMap(({failures}) => failures),
    projectId: outcomes.findLast(({projectId}) => projectId)?.projectId,
  };
};

/**
 * Brings `[{path, name}]` into the open song as one undo step, or else into a new project, which
 * it opens. A file that cannot be read does not hold the others back. The paths are removed.
 */
export const importFiles = files => async (dispatch, getState) => {
  const outcome = await runTask(
    {title: 'Importing', failureTitle: 'Could not import'},
    task => importAll(files, {dispatch, getState}, task),
  );
  await Promise.allSettled(files.map(({path}) => Files.remove(path)));
  if (outcome) {
    announce(outcome);
  }
  if (outcome?.projectId && !selectSong(getState())) {
    await dispatch(openProject(outcome.projectId));
  }
};

export const pickAndImport = () => async dispatch => {
  const files = await Files.pick().catch(error => {
    notifyFailure('Could not fetch the files', error);
    return [];
  });
  if (files.length > 0) {
    await dispatch(importFiles(files));
  }
};
