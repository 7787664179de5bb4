/** A small summary lies beside each document, so that listing projects parses none of them. */
import EventEmitter from 'eventemitter3';
import {isEqual, orderBy, pick} from 'lodash-es';
import {summaryOf} from '../../formats/project/summary';
import {listen} from '../../utils/listen';
import {Files} from '../Files';
import {PROJECTS, documentIn, folderOf, readSong} from './folder';

const emitter = new EventEmitter();

export const onProjectsChange = listener => listen(emitter, 'change', listener);
export const announceProjectsChange = () => emitter.emit('change');

export const summaryIn = folder => `${folder}/summary.json`;

/** Tells whether a summary was made from the document that is there now. */
const markOf = found => pick(found, 'size', 'modifiedMs');

/** By folder, the summaries that were last listed. Listing again reads only those that are stale. */
const listed = new Map();

/** Null if there is none that can be read. It may be stale. */
export const storedSummary = folder =>
  Files.readText(summaryIn(folder))
    .then(JSON.parse)
    .catch(() => null);

/** For the song that the folder's document holds. One that cannot be written is made again later. */
export const writeSummary = async (folder, song) => {
  const summary = summaryOf(song);
  const write = async () => {
    const mark = markOf(await Files.stat(documentIn(folder)));
    await Files.write(summaryIn(folder), JSON.stringify({...summary, mark}));
  };
  await Promise.allSettled([write()]);
  listed.delete(folder);
  return summary;
};

const rebuiltSummary = async ({id, found, stored}) => {
  try {
    return await writeSummary(folderOf(id), await readSong(folderOf(id)));
  } catch (error) {
    return {
      name: stored?.name ?? id,
      tempo: null,
      modifiedAt: new Date(found.modifiedMs).toISOString(),
      thumbnail: [],
      problem: error.message,
    };
  }
};

const isFresh = (summary, found) => isEqual(summary?.mark, markOf(found));

const lookAt = async id => {
  const folder = folderOf(id);
  const [found, known] = await Promise.all([
    Files.stat(documentIn(folder)).catch(() => null),
    listed.get(folder) ?? storedSummary(folder),
  ]);
  const stored = isFresh(known, found) ? known : await storedSummary(folder);
  listed.set(folder, stored);
  return {id, found, stored};
};

/** Each is `{id, name, tempo, modifiedAt, thumbnail, problem}`, newest first. */
export const listProjects = async () => {
  const folders = await Promise.all((await Files.list(PROJECTS)).map(lookAt));
  const projects = [];
  for (const folder of folders.filter(({found}) => found)) {
    const {id, found, stored} = folder;
    const summary = isFresh(stored, found)
      ? stored
      : await rebuiltSummary(folder);
    projects.push({problem: null, ...summary, id});
  }
  return orderBy(projects, 'modifiedAt', 'desc');
};
