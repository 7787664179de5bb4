import EventEmitter from 'eventemitter3';
import {listen} from '../utils/listen';

const emitter = new EventEmitter();

/**
 * Tells the user something, as a toast.
 * Takes `{tone: 'info' | 'success' | 'error', title, detail, action: {label, onPress}}`.
 */
export const notify = notice =>
  emitter.emit('notice', {tone: 'info', ...notice});

/** Reports a failure under a title that says what could not be done. */
export const notifyFailure = (title, error) =>
  notify({tone: 'error', title, detail: error.message});

export const onNotice = listener => listen(emitter, 'notice', listener);
