/**
 * Earlier documents of a project, each with its summary in a folder under versions/: one for each
 * of the last openings, one from the last closing, and any that were found damaged.
 */
import {orderBy, partition} from 'lodash-es';
import {Files} from '../Files';
import {documentIn, folderOf, readSong} from './folder';
import {storedSummary, summaryIn, writeSummary} from './summaries';

const KEPT_OPENINGS = 5;
const OPENED = 'opened-';
const CLOSED = 'closed';
const DAMAGED = 'damaged-';

export const versionFolder = (projectId, version) =>
  `${folderOf(projectId)}/versions/${version}`;

/** Each has its `version`, and the fields of its summary unless that is lost. Newest first. */
export const allVersions = async projectId => {
  const names = await Files.list(`${folderOf(projectId)}/versions`);
  const versions = await Promise.all(
    names.map(async version => ({
      ...(await storedSummary(versionFolder(projectId, version))),
      version,
    })),
  );
  return orderBy(versions, ({modifiedAt = ''}) => modifiedAt, 'desc');
};

const openings = async projectId =>
  (await allVersions(projectId)).filter(({version}) =>
    version.startsWith(OPENED),
  );

/** The project as it stood at each of its last openings, newest first. */
export const listVersions = async projectId =>
  (await openings(projectId)).filter(({modifiedAt}) => modifiedAt);

/** The summary comes last, so a version that has one is whole. */
const keepAs = async (projectId, version, storedSong) => {
  const kept = versionFolder(projectId, version);
  await Files.remove(kept);
  await Files.copy(documentIn(folderOf(projectId)), documentIn(kept));
  await writeSummary(kept, storedSong);
};

const removeVersions = (projectId, versions) =>
  Promise.all(
    versions.map(it => Files.remove(versionFolder(projectId, it.version))),
  );

const numberOf = ({version}) => Number(version.slice(OPENED.length));

/** Opening a project again with no change between uses up no place. */
export const keepOpening = async (projectId, storedSong) => {
  const [kept, unfinished] = partition(
    orderBy(await openings(projectId), numberOf, 'desc'),
    'mark',
  );
  await removeVersions(projectId, unfinished);
  const {size} = await Files.stat(documentIn(folderOf(projectId)));
  const [last] = kept;
  if (
    last?.modifiedAt === storedSong.project.modifiedAt &&
    last.mark.size === size
  ) {
    return;
  }
  await keepAs(projectId, OPENED + (last ? numberOf(last) + 1 : 1), storedSong);
  await removeVersions(projectId, kept.slice(KEPT_OPENINGS - 1));
};

export const keepClosing = (projectId, storedSong) =>
  keepAs(projectId, CLOSED, storedSong);

/** Its last summary goes with it, and tells which audio it needs. */
export const keepDamaged = async projectId => {
  const folder = folderOf(projectId);
  const kept = versionFolder(projectId, DAMAGED + Date.now());
  await Files.copy(documentIn(folder), documentIn(kept));
  await Promise.allSettled([Files.copy(summaryIn(folder), summaryIn(kept))]);
};

/** Null if no version can be read. */
export const lastGoodSong = async projectId => {
  for (const {version} of await allVersions(projectId)) {
    const song = await readSong(versionFolder(projectId, version)).catch(
      () => null,
    );
    if (song) {
      return song;
    }
  }
  return null;
};
