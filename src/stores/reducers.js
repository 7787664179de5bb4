import {combineReducers} from '@reduxjs/toolkit';
import editor from './slices/editor';
import midi from './slices/midi';
import play from './slices/play';
import plugins from './slices/plugins';
import saving from './slices/saving';
import song from './slices/song';
import {withDepth} from './slices/song/history';
import sync from './slices/sync';
import transport from './slices/transport';
import workspace from './slices/workspace';

/** `settings` is passed in, since the app wraps it for persistence. */
export const createRootReducer = settings => {
  const combined = combineReducers({
    editor,
    midi,
    play,
    plugins,
    saving,
    settings,
    song,
    sync,
    transport,
    workspace,
  });
  return (before, action) => {
    const state = combined(before, action);
    const history = withDepth(state.song, state.settings.undoDepth);
    return history === state.song ? state : {...state, song: history};
  };
};
