/**
 * A memo goes to two places, and the later copy counts. localStorage takes it at once, so it outlives
 * a dying tab, whose IndexedDB transactions are dropped. But it reaches the disk seconds later, so
 * only IndexedDB outlives a killed browser.
 */
import {maxBy} from 'lodash-es';
import {database} from './database';

const keyOf = name => `memo:${name}`;

let lastMs = 0;

export const writeMemo = async (name, text) => {
  lastMs = Math.max(lastMs + 1, Date.now());
  const key = keyOf(name);
  const stored = JSON.stringify({text, writtenMs: lastMs});
  localStorage.setItem(key, stored);

  const transaction = (await database()).transaction('memos', 'readwrite');
  const written = transaction.store.put(stored, key);
  transaction.commit();
  await Promise.all([written, transaction.done]);
  if (localStorage.getItem(key) === stored) {
    localStorage.removeItem(key);
  }
};

export const readMemo = async name => {
  const key = keyOf(name);
  const copies = [
    localStorage.getItem(key),
    await (await database()).get('memos', key),
  ];
  const memos = copies.filter(Boolean).map(copy => JSON.parse(copy));
  return maxBy(memos, 'writtenMs')?.text ?? '';
};
