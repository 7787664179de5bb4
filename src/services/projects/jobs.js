import {selectSettings, selectSong} from '../../stores/selector';
import {launchFinished} from '../../stores/slices/saving';
import {stopAll} from '../../utils/stopAll';
import {watchStore} from '../../utils/watchStore';
import {Files} from '../Files';
import {sweepTempFolders} from '../Files/tempFolder';
import {importFiles} from '../importing';
import {savePluginStates} from '../plugins/hosted';
import {openProject} from '.';
import {documentIn, folderOf} from './folder';
import {currentSaver, dropSession} from './session';
import {sweepAbandonedProjects} from './tidy';

const selectAutosave = state => selectSettings(state).autosave;

const reopenLastProject = async ({dispatch, getState}) => {
  const {autosave, lastProjectId} = selectSettings(getState());
  if (
    autosave &&
    lastProjectId &&
    (await Files.stat(documentIn(folderOf(lastProjectId))))
  ) {
    await dispatch(openProject(lastProjectId));
  }
};

const launch = async store => {
  await Promise.allSettled([reopenLastProject(store)]);
  store.dispatch(launchFinished());
  await Promise.allSettled([sweepTempFolders(), sweepAbandonedProjects()]);
};

export const startProjectJobs = store => {
  const updateSaver = () => currentSaver()?.update();
  const launched = launch(store);
  return stopAll(
    watchStore(store, selectSong, updateSaver),
    watchStore(store, selectAutosave, updateSaver),
    Files.on('leaving', () => {
      if (selectAutosave(store.getState())) {
        const hurry = () => currentSaver()?.hurry();
        hurry();
        savePluginStates().then(hurry);
      }
    }),
    Files.on('received', files =>
      launched.then(() => store.dispatch(importFiles(files))),
    ),
    dropSession,
  );
};
