/**
 * Files in IndexedDB, where a transaction is kept whole or not at all.
 *
 * `entries` holds `{id, size, modifiedMs, head, partCount}` by path. A file is its `head`, a short
 * text that is quicker to read than a Blob, and then its Blobs in `parts`, keyed `[id, index]`. So
 * appending and moving never copy what is already there. A folder exists while it holds a file.
 */
import {openDB} from 'idb';
import {once} from 'lodash-es';

const STORES = ['entries', 'parts'];

export const database = once(() =>
  openDB('kilnbeat-files', 1, {
    upgrade: made =>
      [...STORES, 'memos'].forEach(name => made.createObjectStore(name)),
  }),
);

/** '0' is the character after '/'. */
export const inside = folder =>
  IDBKeyRange.bound(`${folder}/`, `${folder}0`, false, true);

export const partsOf = ({id}) => IDBKeyRange.bound([id, 0], [id, Infinity]);

/** Runs `work(entries, parts)` as one transaction. */
export const change = async (work, durability = 'relaxed') => {
  const transaction = (await database()).transaction(STORES, 'readwrite', {
    durability,
  });
  try {
    await Promise.all([
      work(...STORES.map(name => transaction.objectStore(name))),
      transaction.done,
    ]);
  } catch (error) {
    throw (transaction.error ?? error).name === 'QuotaExceededError'
      ? new Error('The browser has no storage space left.')
      : error;
  }
};

let lookups = null;

/** Lookups that are asked for together, as when listing projects, share a transaction. */
export const entryAt = async path => {
  const opened = await database();
  if (!lookups) {
    lookups = opened.transaction('entries').store;
    queueMicrotask(() => (lookups = null));
  }
  return lookups.get(path);
};

/** Joining a long file's parts is slow, and a file is mostly read many times in a row. */
let lastJoined = null;

export const storedBlob = async path => {
  const transaction = (await database()).transaction(STORES);
  const entry = await transaction.objectStore('entries').get(path);
  if (!entry) {
    return null;
  }
  const key = `${entry.id} ${entry.size}`;
  const known = lastJoined?.key === key && lastJoined.blob.deref();
  if (known) {
    return known;
  }
  const parts = await transaction.objectStore('parts').getAll(partsOf(entry));
  const blob = new Blob([entry.head, ...parts]);
  // A Blob that is held keeps its space on disk, even after its file is removed.
  lastJoined = {key, blob: new WeakRef(blob)};
  return blob;
};
