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

const lookAt = async id => {
  const [found, stored] = await Promise.all([
    Files.stat(documentIn(folderOf(id))).catch(() => null),
    storedSummary(folderOf(id)),
  ]);
  return {id, found, stored};
};

/** Each is `{id, name, tempo, modifiedAt, thumbnail, problem}`, newest first. */
export const listProjects = async () => {
  const folders = await Promise.all((await Files.list(PROJECTS)).map(lookAt));
  const projects = [];
  for (const folder of folders.filter(({found}) => found)) {
    const {id, found, stored} = folder;
    const summary = isEqual(stored?.mark, markOf(found))
      ? stored
      : await rebuiltSummary(folder);
    projects.push({problem: null, ...summary, id});
  }
  return orderBy(projects, 'modifiedAt', 'desc');
};
