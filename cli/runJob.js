import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {setRoots} from '../native/node/paths';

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
      fs.rmSync(firstMade, {recursive: true, force: true});
    }
    throw error;
  } finally {
    fs.rmSync(storage, {recursive: true, force: true});
  }
};
