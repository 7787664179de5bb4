import {configureStore} from '@reduxjs/toolkit';
import {Refusal} from '../music/Refusal';
import {createRootReducer} from './reducers';
import settings from './slices/settings';

const rethrow = refusal => {
  throw refusal;
};

/** A refused edit changes nothing. It goes to `onRefusal`, and its dispatch gives null. */
const catchRefusals = onRefusal => () => next => action => {
  try {
    return next(action);
  } catch (error) {
    (error instanceof Refusal ? onRefusal : rethrow)(error);
    return null;
  }
};

export const createStore = ({
  settingsReducer = settings,
  onRefusal = rethrow,
} = {}) =>
  configureStore({
    reducer: createRootReducer(settingsReducer),
    devTools: false,
    // The two development checks walk the whole state, which can hold half a million notes.
    middleware: defaults =>
      defaults({immutableCheck: false, serializableCheck: false}).concat(
        catchRefusals(onRefusal),
      ),
  });
