import {uniq} from 'lodash-es';
import {blobOf, existingBlob, isStored} from './blobOf';
import {database, entryAt, inside} from './database';

const utf8 = new TextDecoder('utf-8', {fatal: true});

export const stat = async path => {
  const file = await (isStored(path) ? entryAt(path) : blobOf(path));
  if (file) {
    return {size: file.size, modifiedMs: file.modifiedMs ?? 0, isFolder: false};
  }
  const firstInside = await (await database()).getKey('entries', inside(path));
  return firstInside ? {size: 0, modifiedMs: 0, isFolder: true} : null;
};

export const list = async folder => {
  const paths = await (await database()).getAllKeys('entries', inside(folder));
  return uniq(paths.map(path => path.slice(folder.length + 1).split('/')[0]));
};

export const read = async (path, offset, length) => {
  const range = (await existingBlob(path)).slice(offset, offset + length);
  return new Uint8Array(await range.arrayBuffer());
};

export const readText = async path => {
  const entry = await entryAt(path);
  if (entry?.partCount === 0) {
    return entry.head.replace(/^\uFEFF/, '');
  }
  const bytes = await (await existingBlob(path)).arrayBuffer();
  try {
    return utf8.decode(bytes);
  } catch {
    return null;
  }
};
