import {fileNameFor} from '../../formats/fileName';
import {selectFolder, selectSong} from '../../stores/selector';
import {Files} from '../Files';
import {claimTempFolder, releaseTempFolder} from '../Files/tempFolder';
import {notifyFailure} from '../notices';
import {runTask, stopIfCancelled} from '../tasks';
import {EXPORTS, exportSong} from './exportSong';

/** The last export stays until the next, since the share sheet or a download may still be reading it. */
let keptFolder = null;

export const shareExport = ({path}) =>
  Files.share(path).catch(error => notifyFailure('Could not share', error));

const writeForSharing = async (song, options) => {
  if (keptFolder) {
    await releaseTempFolder(keptFolder);
  }
  const folder = await claimTempFolder();
  try {
    const name = fileNameFor(song.project.name) + EXPORTS[options.kind].suffix;
    const path = `${folder}/${name}`;
    const result = await exportSong(song, path, options);
    stopIfCancelled(options.signal);
    keptFolder = folder;
    return {...result, name, path, size: (await Files.stat(path)).size};
  } catch (error) {
    await releaseTempFolder(folder);
    throw error;
  }
};

/**
 * Exports the open song and offers it to be shared. Gives what `exportSong` does with the file's
 * `name`, `path` and `size`, or null if it was cancelled or failed.
 */
export const exportAndShare = options => async (dispatch, getState) => {
  const result = await runTask(
    {title: 'Exporting', failureTitle: 'Could not export'},
    task =>
      writeForSharing(selectSong(getState()), {
        ...options,
        ...task,
        folder: selectFolder(getState()),
      }),
  );
  if (result) {
    await shareExport(result);
  }
  return result;
};
