/**
 * The open song and its undo history. This reducer is plain, not a `createSlice`: edits are pure
 * functions already, and Immer's drafting and freezing would cost a phone a frame on big patterns.
 */
import {createAction} from '@reduxjs/toolkit';
import {settle} from '../../../music/song/settle';
import {newId} from '../../../utils/newId';
import {DEFAULT_SETTINGS} from '../settings';
import {
  amended,
  startHistory,
  steppedBack,
  steppedForward,
  withStep,
} from './history';

const reducersByType = new Map();

const defineAction = (name, reduce, prepare) => {
  const creator = createAction(`song/${name}`, prepare);
  reducersByType.set(creator.type, reduce);
  return creator;
};

/** Payload: `{song, folder}`, where `folder` is the project's path in the Files module. */
export const songOpened = defineAction('opened', (history, {payload}) =>
  startHistory(payload.song, history.depth),
);
export const songClosed = defineAction('closed', history =>
  startHistory(null, history.depth),
);
export const editUndone = defineAction('editUndone', steppedBack);
export const editRedone = defineAction('editRedone', steppedForward);

/**
 * Makes the action for an undoable edit, `(song, payload) => song`. The payload gains an `idSeed`
 * for `idsFrom`. Actions given one `gestureId`, as their second argument, make one undo step.
 */
export const defineEdit = (name, edit) =>
  defineAction(
    name,
    (history, {payload, meta}) => {
      const edited = history.present && edit(history.present, payload);
      return edited === history.present
        ? history
        : withStep(history, settle(edited), meta.gestureId);
    },
    (payload, gestureId) => ({
      payload: {idSeed: newId(), ...payload},
      meta: {gestureId},
    }),
  );

/** Makes the action for a change that is saved but is no undo step, such as a plug-in's state. */
export const defineAmendment = (name, amend) =>
  defineAction(name, (history, {payload}) =>
    history.present ? amended(history, song => amend(song, payload)) : history,
  );

const CLOSED = startHistory(null, DEFAULT_SETTINGS.undoDepth);

export default (history = CLOSED, action) =>
  reducersByType.get(action.type)?.(history, action) ?? history;
