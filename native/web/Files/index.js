import {decodeAudio} from './decodeAudio';
import * as locks from './locks';
import * as page from './page';
import * as reading from './reading';
import * as writing from './writing';

const memoKey = name => `memo:${name}`;

export default {
  capabilities: {},
  ...reading,
  ...writing,
  ...locks,
  ...page,
  decodeAudio,

  // Only localStorage takes a write at once: a dying page's IndexedDB transactions are dropped.
  writeMemo: async (name, text) =>
    text
      ? localStorage.setItem(memoKey(name), text)
      : localStorage.removeItem(memoKey(name)),
  readMemo: async name => localStorage.getItem(memoKey(name)) ?? '',

  usage: async () => {
    const {usage, quota} = await navigator.storage.estimate();
    return {
      usedBytes: usage,
      freeBytes: quota - usage,
      mayBeCleared: !(await navigator.storage.persisted()),
    };
  },
};
