import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {shallowEqual} from 'react-redux';
import {persistReducer, persistStore} from 'redux-persist';
import {watchStore} from '../utils/watchStore';
import {createStore} from './createStore';
import {selectSettings} from './selector';
import settings from './slices/settings';

/** Gives the app's store once its saved settings are back. Songs are not stored this way. */
export const openStore = ({onRefusal}) =>
  new Promise(resolve => {
    const settingsReducer = persistReducer(
      {key: 'settings', storage: createAsyncStorage('kilnbeat')},
      settings,
    );
    const store = createStore({settingsReducer, onRefusal});
    const persistor = persistStore(store, null, () => {
      // Left alone it writes one setting a timer tick, and a quick quit would lose the last project.
      // A flush itself makes a new settings object, with the same values.
      watchStore(
        store,
        selectSettings,
        (now, before) => shallowEqual(now, before) || persistor.flush(),
      );
      resolve(store);
    });
  });
