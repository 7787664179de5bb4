/** What users do with projects. Each thunk shows its own failure, and gives whether it worked. */
import {projectRenamed} from '../../stores/edits/project';
import {selectSong} from '../../stores/selector';
import {selectOpenProjectId} from '../../stores/selectors/saving';
import {notifyFailure} from '../notices';
import {savePluginStates} from '../plugins/hosted';
import {runTask} from '../tasks';
import {readSong} from './folder';
import {beginSession, closeProject} from './session';
import {
  addCopy,
  addProject,
  latestSong,
  removeProject,
  renameStored,
} from './shelf';
import {versionFolder} from './versions';

export {closeProject, saveProject} from './session';
export {listProjects, onProjectsChange} from './summaries';
export {listVersions} from './versions';

const attempt = async (failureTitle, work) => {
  try {
    return (await work()) !== false;
  } catch (error) {
    notifyFailure(failureTitle, error);
    return false;
  }
};

let isOpening = false;

/** Opens the project whose id `findId()` gives. A second tap meanwhile does nothing. */
const open = (findId, signal) => async dispatch => {
  if (isOpening) {
    return false;
  }
  isOpening = true;
  try {
    const isClosed = await dispatch(closeProject());
    if (isClosed) {
      await dispatch(beginSession(await findId(), signal));
    }
    return isClosed;
  } finally {
    isOpening = false;
  }
};

export const openProject = projectId => dispatch =>
  runTask(
    {title: 'Opening the project', failureTitle: 'Could not open the project'},
    ({signal}) => dispatch(open(() => projectId, signal)),
  ).then(Boolean);

/** Makes a project and opens it. See `addProject` for `name` and `build`. */
export const createProject =
  (options = {}) =>
  dispatch =>
    attempt('Could not make the project', () =>
      dispatch(open(() => addProject(options))),
    );

export const renameProject = (projectId, name) => async (dispatch, getState) =>
  projectId === selectOpenProjectId(getState())
    ? dispatch(projectRenamed({name})) !== null
    : attempt('Could not rename the project', () =>
        renameStored(projectId, name),
      );

const copyTask = (projectId, findSong) =>
  runTask(
    {title: 'Copying the project', failureTitle: 'Could not copy the project'},
    async task => addCopy(projectId, await findSong(), task),
  );

export const duplicateProject = projectId => async (dispatch, getState) => {
  const isOpen = projectId === selectOpenProjectId(getState());
  const copyId = await copyTask(projectId, () =>
    isOpen
      ? savePluginStates().then(() => selectSong(getState()))
      : latestSong(projectId),
  );
  return copyId !== null;
};

export const openVersionCopy = (projectId, version) => async dispatch => {
  const copyId = await copyTask(projectId, () =>
    readSong(versionFolder(projectId, version)),
  );
  return copyId !== null && dispatch(openProject(copyId));
};

export const deleteProject = projectId => async (dispatch, getState) => {
  if (projectId === selectOpenProjectId(getState())) {
    await dispatch(closeProject({discard: true}));
  }
  return attempt('Could not delete the project', () =>
    removeProject(projectId),
  );
};
