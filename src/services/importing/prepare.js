/** The steps of an import, for the app and the command line alike. */
import {partition} from 'lodash-es';
import {Refusal} from '../../music/Refusal';
import {settle} from '../../music/song/settle';
import {Files} from '../Files';
import {archiveImporter} from './archiveImporter';
import {IMPORTERS} from './importers';
import {UnsupportedFile, headOf} from './pickedFile';

/** Reads a file by its content, whatever its name. Its audio waits in `task.folder`. */
export const prepareImport = async ({path, name}, task) => {
  const found = await Files.stat(path);
  if (!found || found.isFolder) {
    throw found ? new UnsupportedFile() : new Refusal('There is no such file.');
  }
  const head = await headOf(path);
  const importer = [archiveImporter, ...IMPORTERS].find(it =>
    it.recognises(head),
  );
  const addTo = await importer?.prepare({path, name, size: found.size}, task);
  if (!addTo) {
    throw new UnsupportedFile();
  }
  const {hasTiming, isProject} = importer;
  return {name, addTo, hasTiming, isProject};
};

/** In a new project the first file with a tempo sets it, before any audio is laid out in bars. */
const withImports = async (startSong, imports, isNewProject) => {
  if (imports.some(it => it.isProject) && (imports[1] || !isNewProject)) {
    throw new Refusal(
      'An archive is a whole project: import it by itself, into a new one.',
    );
  }
  const leader = isNewProject && imports.find(({hasTiming}) => hasTiming);
  let song = startSong;
  const reports = [];
  for (const prepared of partition(imports, it => it === leader).flat()) {
    const result = await prepared.addTo(song, {
      setsTiming: prepared === leader,
    });
    song = settle(result.song);
    const {added, leftOut} = result;
    const lost = leftOut.length ? ` Left out: ${leftOut.join(', ')}.` : '';
    reports.push(`${prepared.name}: ${added}.${lost}`);
  }
  return {song, reports};
};

/**
 * Moves the audio of prepared imports from `staging` into a project's folder, and hands `commit`
 * the song from `getSong()` with the imports in it. If that fails the audio goes again. Gives a
 * sentence about each file.
 */
export const finishImports = async (
  imports,
  {staging, folder, isNewProject, getSong, commit},
) => {
  const delivered = [];
  try {
    for (const name of await Files.list(staging)) {
      const path = `${folder}/${name}`;
      if (name.endsWith('.wav') && !(await Files.stat(path))) {
        await Files.move(`${staging}/${name}`, path);
        delivered.push(path);
      }
    }
    let startSong;
    let outcome;
    // An edit that is made meanwhile must not be lost.
    while (startSong !== getSong()) {
      startSong = getSong();
      outcome = await withImports(startSong, imports, isNewProject);
    }
    await commit(outcome.song);
    return outcome.reports;
  } catch (error) {
    await Promise.all(delivered.map(path => Files.remove(path)));
    throw error;
  }
};
