import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {diskPath, setRoots} from '../../native/node/paths';

/** Gives each test of the calling file empty storage behind the Files module. */
export const storeInTempFolder = () => {
  let storage;
  beforeEach(() => {
    storage = fs.mkdtempSync(path.join(os.tmpdir(), 'kilnbeat-'));
    setRoots({storage});
  });
  afterEach(() => fs.rmSync(storage, {recursive: true, force: true}));
};

/** Every file below a path of the Files module, as sorted paths from there. */
export const filesUnder = folder => {
  const root = diskPath(folder);
  return fs.existsSync(root)
    ? fs
        .readdirSync(root, {recursive: true})
        .filter(name => fs.statSync(path.join(root, name)).isFile())
        .sort()
    : [];
};
