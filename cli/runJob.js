import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {setRoots} from '../native/node/paths';

/** Only while they are empty, since another command may have begun to use them. */
const removeEmptyFolders = (folder, topmost) => {
  if (fs.readdirSync(folder).length === 0) {
    fs.rmdirSync(folder);
    if (folder !== topmost) {
      removeEmptyFolders(path.dirname(folder), topmost);
    }
  }
};

/**
 * Runs `work({signal})`, which writes into `folder`. It gets scratch space behind the Files module,
 * and Ctrl-C cancels it. If it fails, any folders that were made for it go again.
 */
export const runJob = async (folder, work) => {
  const controller = new AbortController();
  for (const signalName of ['SIGINT', 'SIGTERM']) {
    process.once(signalName, () => controller.abort());
  }
  const firstMade = fs.mkdirSync(folder, {recursive: true});
  const storage = fs.mkdtempSync(path.join(os.tmpdir(), 'kilnbeat-'));
  setRoots({storage});
  try {
    return await work({signal: controller.signal});
  } catch (error) {
    if (firstMade) {
      removeEmptyFolders(folder, firstMade);
    }
    throw error;
  } finally {
    fs.rmSync(storage, {recursive: true, force: true});
  }
};
