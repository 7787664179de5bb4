import fs from 'node:fs';
import {filesUnder, writeIfChanged} from '../lib/files';
import {coreHeaders} from './headers';

const FOLDER = 'generated/core';

export const writeHeaders = () => {
  const headers = coreHeaders();
  Object.entries(headers).forEach(([name, text]) =>
    writeIfChanged(`${FOLDER}/${name}`, text),
  );
  filesUnder(FOLDER)
    .filter(file => !(file.slice(FOLDER.length + 1) in headers))
    .forEach(file => fs.rmSync(file));
};
