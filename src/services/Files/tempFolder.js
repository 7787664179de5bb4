import {newId} from '../../utils/newId';
import {Files} from '.';

export const releaseTempFolder = async folder => {
  await Files.remove(folder);
  await Files.unlock(folder);
};

/** The lock keeps another browser tab from sweeping the folder away. */
export const claimTempFolder = async () => {
  const folder = `temp/${newId()}`;
  await Files.lock(folder);
  return folder;
};

/** Runs `work(folder)`, and removes the folder however the work ends. */
export const withTempFolder = async work => {
  const folder = await claimTempFolder();
  try {
    return await work(folder);
  } finally {
    await releaseTempFolder(folder);
  }
};

/** Clears what earlier runs left behind. */
export const sweepTempFolders = async () => {
  for (const name of await Files.list('temp')) {
    if (await Files.lock(`temp/${name}`)) {
      await releaseTempFolder(`temp/${name}`);
    }
  }
};
