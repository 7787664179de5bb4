import {createHash} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

/** Paths of the files under a folder whose paths match, in a steady order. */
export const filesUnder = (folder, pattern = /./) =>
  fs
    .readdirSync(folder, {recursive: true})
    .map(name => path.posix.join(folder, ...name.split(path.sep)))
    .filter(file => pattern.test(file) && fs.statSync(file).isFile())
    .sort();

/** Leaves an unchanged file alone, so that nothing built from it is built again. */
export const writeIfChanged = (file, text) => {
  if (!fs.existsSync(file) || fs.readFileSync(file, 'utf8') !== text) {
    fs.mkdirSync(path.dirname(file), {recursive: true});
    fs.writeFileSync(file, text);
  }
};

/** Runs `build` unless `output` was last built from these same input files. */
export const buildIfChanged = async (output, inputs, build) => {
  const hash = createHash('sha256');
  inputs.forEach(file => hash.update(file).update(fs.readFileSync(file)));
  const digest = hash.digest('hex');
  const stamp = `${output}.sha256`;
  const isCurrent =
    fs.existsSync(output) &&
    fs.existsSync(stamp) &&
    fs.readFileSync(stamp, 'utf8') === digest;
  if (!isCurrent) {
    await build();
    fs.writeFileSync(stamp, digest);
  }
};
