import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {persistReducer, persistStore} from 'redux-persist';
import {createStore} from './createStore';
import settings from './slices/settings';

/** Gives the app's store once its saved settings are back. Songs are not stored this way. */
export const openStore = ({onRefusal}) =>
  new Promise(resolve => {
    const settingsReducer = persistReducer(
      {key: 'settings', storage: createAsyncStorage('kilnbeat')},
      settings,
    );
    const store = createStore({settingsReducer, onRefusal});
    persistStore(store, null, () => resolve(store));
  });
