import {fileUrisOf} from '../../formats/project/fileUri';
import {counted} from '../../utils/counted';
import {Files} from '../Files';
import {withTempFolder} from '../Files/tempFolder';
import {
  DOCUMENT_NAME,
  documentIn,
  stamped,
  writeSong,
} from '../projects/folder';
import {writeZip} from '../zip/writeZip';
import {remarksOnMissing} from './remarks';

/** A zip of the project's folder: its document as it stands now, and the audio that it names. */
export const writeArchive = (song, out, {folder, ...task}) =>
  withTempFolder(async scratch => {
    await writeSong(scratch, stamped(song));
    const sounds = [];
    const missingSounds = [];
    for (const name of fileUrisOf(song)) {
      const path = `${folder}/${name}`;
      if (await Files.stat(path)) {
        sounds.push({name, path});
      } else {
        missingSounds.push(path);
      }
    }
    const text = {name: DOCUMENT_NAME, path: documentIn(scratch), isText: true};
    await writeZip(out, [text, ...sounds], task);
    return {
      remarks: [
        `The project and ${counted(sounds.length, 'sound')}. Import this file in Kilnbeat on any device.`,
        ...remarksOnMissing(song, {folder, missingSounds}),
      ],
    };
  });
