/** Work that may take over a second. The app shows the running tasks, each with a Cancel button. */
import EventEmitter from 'eventemitter3';
import {listen} from '../utils/listen';
import {newId} from '../utils/newId';
import {notifyFailure} from './notices';

const emitter = new EventEmitter();
let tasks = [];

const publish = next => {
  tasks = next;
  emitter.emit('change');
};

/** Each is `{id, title, progress, cancel}`; progress runs from 0 to 1, or is null if unknown. */
export const runningTasks = () => tasks;

export const onTasksChange = listener => listen(emitter, 'change', listener);

/**
 * Runs `work({signal, onProgress})`, where `onProgress(progress, title?)` updates what is shown.
 * Gives the work's result, or null if it was cancelled or failed; a failure is shown under
 * `failureTitle`.
 */
export const runTask = async ({title, failureTitle}, work) => {
  const id = newId();
  const controller = new AbortController();
  const onProgress = (progress, nextTitle) =>
    publish(
      tasks.map(task =>
        task.id === id
          ? {...task, progress, title: nextTitle ?? task.title}
          : task,
      ),
    );
  publish([
    ...tasks,
    {id, title, progress: null, cancel: () => controller.abort()},
  ]);
  try {
    return await work({signal: controller.signal, onProgress});
  } catch (error) {
    if (!controller.signal.aborted) {
      notifyFailure(failureTitle, error);
    }
    return null;
  } finally {
    publish(tasks.filter(task => task.id !== id));
  }
};

/** For work to call between its steps. React Native's AbortSignal has no `throwIfAborted`. */
export const stopIfCancelled = signal => {
  if (signal?.aborted) {
    throw new Error('Cancelled');
  }
};
