import {onNotice} from '../../src/services/notices';
import {startProjectJobs} from '../../src/services/projects/jobs';
import {createStore} from '../../src/stores/createStore';
import {selectSettings, selectSong} from '../../src/stores/selector';
import {
  selectIsLaunching,
  selectOpenProjectId,
  selectSaveStatus,
} from '../../src/stores/selectors/saving';
import {settingsChanged} from '../../src/stores/slices/settings';
import {stopAll} from '../../src/utils/stopAll';
import {kill, revive} from '../standIns/Files';
import {storeInTempFolder} from './storage';
import {until} from './until';

/**
 * The project store without its screens, on fresh storage for each test. `launch` kills the app if
 * it is running, and starts it again with its settings.
 */
export const setUpApp = () => {
  let store;
  let stop = () => {};
  const select = selector => () => selector(store.getState());
  const end = async () => {
    kill();
    stop();
    await revive();
  };
  afterEach(async () => {
    await end();
    store = null;
  });
  storeInTempFolder();

  const app = {
    notices: [],
    dispatch: action => store.dispatch(action),
    song: select(selectSong),
    status: select(selectSaveStatus),
    projectId: select(selectOpenProjectId),
    launch: async settings => {
      const kept = store && selectSettings(store.getState());
      await end();
      app.notices = [];
      store = createStore();
      store.dispatch(settingsChanged({...kept, ...settings}));
      stop = stopAll(
        onNotice(notice => app.notices.push(notice)),
        startProjectJobs(store),
      );
      await until(() => !select(selectIsLaunching)());
    },
  };
  return app;
};
