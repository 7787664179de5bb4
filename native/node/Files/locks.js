/** A folder's writer leaves its process id in a file there, which counts while that process lives. */
import fs from 'node:fs';
import path from 'node:path';

const lockFileOf = folder => path.join(folder, '.lock');

const isRunning = pid => {
  try {
    return pid > 0 && process.kill(pid, 0);
  } catch (error) {
    return error.code === 'EPERM';
  }
};

export const unlockFolder = folder =>
  fs.rmSync(lockFileOf(folder), {force: true});

export const lockFolder = folder => {
  const file = lockFileOf(folder);
  fs.mkdirSync(folder, {recursive: true});
  if (fs.existsSync(file) && !isRunning(Number(fs.readFileSync(file)))) {
    unlockFolder(folder);
  }
  try {
    fs.writeFileSync(file, String(process.pid), {flag: 'wx'});
    return true;
  } catch (error) {
    if (error.code === 'EEXIST') {
      return false;
    }
    throw error;
  }
};
