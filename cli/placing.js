/** An export may replace an earlier export, but never any part of a project. */
import fs from 'node:fs';
import path from 'node:path';
import {fileUrisOf} from '../src/formats/project/fileUri';
import {
  DOCUMENT_NAME,
  documentIn,
  readSong,
} from '../src/services/projects/folder';

const statOf = file => fs.statSync(file, {throwIfNoEntry: false});

const foldersAbove = file => {
  const parent = path.dirname(file);
  return parent === file ? [] : [parent, ...foldersAbove(parent)];
};

/** A project that cannot be read may need any file in it. */
const needs = (folder, {ino}) =>
  readSong(folder).then(
    song =>
      fileUrisOf(song).some(uri => statOf(path.join(folder, uri))?.ino === ino),
    () => fs.existsSync(documentIn(folder)),
  );

const isPartOfProject = async (target, found) => {
  if (path.basename(target).toLowerCase() === DOCUMENT_NAME) {
    return true;
  }
  if (!found || found.isDirectory()) {
    return fs.existsSync(documentIn(target));
  }
  const folders = foldersAbove(fs.realpathSync(target));
  return (await Promise.all(folders.map(folder => needs(folder, found)))).some(
    Boolean,
  );
};

export const checkTarget = async (target, isFolder) => {
  const found = statOf(target);
  if (await isPartOfProject(target, found)) {
    throw new Error(`${target} belongs to a project. Give another --out.`);
  }
  if (found && !(isFolder ? found.isDirectory() : found.isFile())) {
    const wanted = isFolder ? 'a folder' : 'an ordinary file';
    throw new Error(`${target} is not ${wanted}. Give another --out.`);
  }
};

/** Moves a file to `target`, or a folder's files into it, once every place has been checked. */
export const putInPlace = async (written, target) => {
  const names = statOf(written).isDirectory()
    ? fs.readdirSync(written, {recursive: true}).sort()
    : [''];
  const moves = names.map(name => ({
    from: path.join(written, name),
    to: path.join(target, name),
    isFolder: statOf(path.join(written, name)).isDirectory(),
  }));
  for (const {to, isFolder} of moves) {
    await checkTarget(to, isFolder);
  }
  for (const {from, to, isFolder} of moves) {
    if (isFolder) {
      fs.mkdirSync(to, {recursive: true});
    } else {
      fs.renameSync(from, to);
    }
  }
};
