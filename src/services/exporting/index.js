import {fileNameFor} from '../../formats/fileName';
import {selectFolder, selectSong} from '../../stores/selector';
import {Files} from '../Files';
import {claimTempFolder, releaseTempFolder} from '../Files/tempFolder';
import {notifyFailure} from '../notices';
import {savePluginStates} from '../plugins/hosted';
import {runTask, stopIfCancelled} from '../tasks';
import {zipFolder} from '../zip/writeZip';
import {EXPORTS, exportSong} from './exportSong';
import {partOfTask} from './taskParts';

/** The last export stays until the next, since the share sheet or a download may still be reading it. */
let keptFolder = null;

export const shareExport = ({path}) =>
  Files.share(path).catch(error => notifyFailure('Could not share', error));

const EXPORTING_SHARE = 0.85;

/** Gives the export's result, with the `name` of the one file in `place` that holds it. */
const writeOneFile = async (song, place, options) => {
  const {suffix, isFolder} = EXPORTS[options.kind];
  const name = fileNameFor(song.project.name) + suffix;
  const out = `${place}/${name}`;
  if (!isFolder) {
    return {...(await exportSong(song, out, options)), name};
  }
  const result = await exportSong(song, out, {
    ...options,
    ...partOfTask(options, 0, EXPORTING_SHARE),
  });
  await zipFolder(`${out}.zip`, out, partOfTask(options, EXPORTING_SHARE, 1));
  await Files.remove(out);
  return {...result, name: `${name}.zip`};
};

const writeForSharing = async (getState, options) => {
  await savePluginStates();
  const song = selectSong(getState());
  const folder = selectFolder(getState());
  if (keptFolder) {
    await releaseTempFolder(keptFolder);
  }
  const place = await claimTempFolder();
  try {
    const result = await writeOneFile(song, place, {...options, folder});
    stopIfCancelled(options.signal);
    keptFolder = place;
    const path = `${place}/${result.name}`;
    return {...result, path, size: (await Files.stat(path)).size};
  } catch (error) {
    await releaseTempFolder(place);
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
    task => writeForSharing(getState, {...options, ...task}),
  );
  if (result) {
    await shareExport(result);
  }
  return result;
};
