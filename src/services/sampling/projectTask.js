import {selectFolder, selectSong} from '../../stores/selector';
import {runTask, stopIfCancelled} from '../tasks';

/**
 * Makes a thunk of work on the open project's files that ends in one edit. `work` gets the task with
 * the `song` and its `folder`, and gives the action. The thunk gives whether the edit was made.
 */
export const projectTask = (titles, work) => async (dispatch, getState) => {
  const folder = selectFolder(getState());
  const action = await runTask(titles, async task => {
    const edit = await work({...task, folder, song: selectSong(getState())});
    stopIfCancelled(task.signal);
    return edit;
  });
  return Boolean(
    action && selectFolder(getState()) === folder && dispatch(action),
  );
};
