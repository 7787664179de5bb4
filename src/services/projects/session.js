/** The open project, from its opening to its closing. */
import {DamagedDocument} from '../../formats/project/check';
import {withoutUnusedAudio} from '../../music/song/unusedAudio';
import {selectSettings} from '../../stores/selector';
import {settingsChanged} from '../../stores/slices/settings';
import {songClosed, songOpened} from '../../stores/slices/song';
import {Files} from '../Files';
import {notify} from '../notices';
import {savePluginStates} from '../plugins/hosted';
import {stopIfCancelled} from '../tasks';
import {createSaver} from './autosave';
import {folderOf, lockProject, readSong, writeSong} from './folder';
import {forgetUnsaved, withUnsavedEdits} from './journal';
import {announceProjectsChange} from './summaries';
import {tidyProject} from './tidy';
import {keepClosing, keepDamaged, keepOpening, lastGoodSong} from './versions';

let session = null;
/** The last closing, whose work goes on after its screens have gone. */
let closing = Promise.resolve();

/** Undefined while no project is open. */
export const currentSaver = () => session?.saver;

const readOrRecover = async projectId => {
  try {
    return await readSong(folderOf(projectId));
  } catch (error) {
    const song =
      error instanceof DamagedDocument && (await lastGoodSong(projectId));
    if (!song) {
      throw error;
    }
    await keepDamaged(projectId);
    await writeSong(folderOf(projectId), song);
    notify({
      tone: 'error',
      title: 'Opened the last good version',
      detail: `${error.message} That file has been kept.`,
    });
    return song;
  }
};

/** A full disk must not keep a song from opening or closing, so these steps may fail. */
const keepHouse = async (...steps) => {
  for (const step of steps) {
    await Promise.allSettled([step()]);
  }
};

export const beginSession =
  (projectId, signal) => async (dispatch, getState) => {
    const folder = folderOf(projectId);
    await closing;
    await lockProject(folder);
    try {
      const stored = await readOrRecover(projectId);
      const edited = await withUnsavedEdits(projectId, stored);
      const song = withoutUnusedAudio(edited);
      await keepHouse(
        () => keepOpening(projectId, stored),
        () => tidyProject(projectId, [stored, edited]),
      );
      stopIfCancelled(signal);
      dispatch(settingsChanged({lastProjectId: projectId}));
      dispatch(songOpened({song, folder}));
      const saver = createSaver(
        projectId,
        // Forgetting unused audio is no reason to write the document.
        {song: edited === stored ? song : stored, stored},
        {dispatch, getState},
      );
      session = {projectId, saver};
      saver.update();
    } catch (error) {
      dispatch(songClosed());
      await Files.unlock(folder);
      throw error;
    }
  };

/** Gives whether the song is now on disk. */
export const saveProject = () => async () => {
  await savePluginStates();
  return (await currentSaver()?.save(true)) ?? true;
};

const putAway = async ({projectId, saver}) => {
  const stored = await saver.stop();
  await keepHouse(
    () => forgetUnsaved(projectId),
    () => keepClosing(projectId, stored),
    () => tidyProject(projectId, [stored]),
    () => Files.unlock(folderOf(projectId)),
  );
  announceProjectsChange();
};

/** Gives false, and leaves the project open, if edits would be lost without `discard`. */
export const closeProject =
  ({discard = false} = {}) =>
  async (dispatch, getState) => {
    if (session && !discard) {
      await savePluginStates();
    }
    while (session && !discard && !session.saver.isSaved()) {
      const {autosave} = selectSettings(getState());
      if (!autosave || !(await session.saver.save())) {
        return false;
      }
    }
    if (!session) {
      return true;
    }
    closing = putAway(session);
    session = null;
    dispatch(songClosed());
    await closing;
    return true;
  };

/** Lets go of the project as a kill would, with nothing more written. */
export const dropSession = () => {
  session?.saver.stop();
  session = null;
  closing = Promise.resolve();
};
