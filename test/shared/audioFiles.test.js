import fs from 'node:fs';
import {diskPath} from '../../native/node/paths';
import {expectRefusal, kilnbeat} from '../support/commandLine';
import {filesUnder, storeInTempFolder} from '../support/storage';
import {AUDIO_FILES, misreadingsOf} from './support/audioFiles';

storeInTempFolder();

const stored = name => fs.readFileSync(diskPath(`song/${name}`));

test.each(AUDIO_FILES)('$name on the command line: $verdict', file => {
  const result = kilnbeat('import', file.path, '--project', 'song');
  if (
    file.verdict === 'refuse' ||
    (file.verdict === 'either' && result.status !== 0)
  ) {
    expectRefusal(result, /Unsupported file|damaged|no sound|compression/);
    expect(filesUnder('.')).toEqual([]);
  } else {
    const [audioFile] = JSON.parse(stored('project.json')).audioFiles;
    expect(misreadingsOf(file, audioFile, stored(audioFile.fileUri))).toEqual(
      [],
    );
  }
});
