import EventEmitter from 'eventemitter3';
import {listen} from '../../utils/listen';
import {createNodes} from './nodes';
import {decodeBatch, encodeBatch} from './wire';

let lastFile = 0;

/** Never the same twice, so that nothing a Loader remembers of a file can go stale. */
export const newFileNumber = () => ++lastFile;

/** Talks to one engine, live or offline, through a port with `send` and `bindFile`. */
export const createConnection = port => {
  const reports = new EventEmitter();
  let gathered = null;

  const batch = sendAll => {
    if (gathered) {
      sendAll();
      return;
    }
    const messages = (gathered = []);
    try {
      sendAll();
    } finally {
      gathered = null;
    }
    if (messages.length > 0) {
      port.send(encodeBatch(messages));
    }
  };

  return {
    nodes: createNodes(),
    /** All that is sent inside `sendAll` takes effect together. */
    batch,
    send: (name, fields = {}) => batch(() => gathered.push([name, fields])),
    /** Gives a number by which this engine's Loader can read a path of the Files module. */
    bindFile: path => {
      const file = newFileNumber();
      port.bindFile(file, path);
      return file;
    },
    /** Gives the function that stops listening. */
    onReport: (name, listener) => listen(reports, name, listener),
    deliver: bytes =>
      decodeBatch(bytes).forEach(([name, fields]) =>
        reports.emit(name, fields),
      ),
  };
};
