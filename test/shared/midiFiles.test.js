import {Files} from '../../src/services/Files';
import {expectRefusal, kilnbeat} from '../support/commandLine';
import {filesUnder, storeInTempFolder} from '../support/storage';
import {MIDI_FILES, figuresOf} from './support/midiFiles';

storeInTempFolder();

test.each(MIDI_FILES)(
  '$name on the command line: $verdict',
  async ({path, verdict, figures}) => {
    const result = kilnbeat('import', path, '--project', 'song');
    if (verdict === 'refuse' || (verdict === 'either' && result.status !== 0)) {
      expectRefusal(result, /Unsupported file|damaged|no notes/);
      expect(filesUnder('.')).toEqual([]);
    } else {
      const stored = JSON.parse(await Files.readText('song/project.json'));
      expect(figuresOf(stored)).toMatchObject(figures);
    }
  },
);
