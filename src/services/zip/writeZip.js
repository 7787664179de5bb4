import {Zip, ZipDeflate} from 'fflate';
import {sumBy} from 'lodash-es';
import {joinedBytes} from '../../formats/bytes';
import {Refusal} from '../../music/Refusal';
import {eachStretch} from '../../utils/inSteps';
import {Files} from '../Files';
import {paced} from '../paced';
import {stopIfCancelled} from '../tasks';

/** A zip counts in 32 bits. This leaves room for its own records. */
export const MAX_ZIPPED_BYTES = 4e9;

const PIECE_BYTES = 1 << 20;
const STEP_BYTES = 1 << 16;
const WRITTEN_BYTES = 1 << 22;

/** Streams files, each `{name, path, isText}`, into a new zip. Only text is worth compressing. */
export const writeZip = async (out, files, {signal, onProgress}) => {
  const stats = await Promise.all(files.map(({path}) => Files.stat(path)));
  const totalBytes = sumBy(stats, 'size');
  if (totalBytes > MAX_ZIPPED_BYTES) {
    throw new Refusal('This is too large to share: a zip holds at most 4 GB.');
  }
  const ready = [];
  const zip = new Zip((error, bytes) => {
    if (error) {
      throw error;
    }
    ready.push(bytes);
  });
  const flush = () => Files.append(out, joinedBytes(ready.splice(0)));

  let doneBytes = 0;
  for (const [index, {name, path, isText}] of files.entries()) {
    const entry = new ZipDeflate(name, {level: isText ? 1 : 0});
    zip.add(entry);
    for (let at = 0; at < stats[index].size; at += PIECE_BYTES) {
      stopIfCancelled(signal);
      const bytes = await Files.read(path, at, PIECE_BYTES);
      await paced(eachStretch(bytes, some => entry.push(some), STEP_BYTES));
      doneBytes += bytes.length;
      if (sumBy(ready, 'length') >= WRITTEN_BYTES) {
        await flush();
        onProgress?.(doneBytes / totalBytes, 'Packing the files');
      }
    }
    entry.push(new Uint8Array(0), true);
  }
  zip.end();
  await flush();
};

const filesBelow = async (path, name) => {
  if (!(await Files.stat(path)).isFolder) {
    return [{name, path}];
  }
  const names = (await Files.list(path)).sort();
  const inside = names.map(it => filesBelow(`${path}/${it}`, `${name}/${it}`));
  return (await Promise.all(inside)).flat();
};

/** The zip unpacks to one folder of the same name. */
export const zipFolder = async (out, folder, task) =>
  writeZip(out, await filesBelow(folder, folder.split('/').pop()), task);
