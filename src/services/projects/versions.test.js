import {setUpApp} from '../../../test/support/appRig';
import {writeBytes} from '../../../test/support/sounds';
import {filesUnder} from '../../../test/support/storage';
import {tempoSet} from '../../stores/edits/timing';
import {trackDeleted} from '../../stores/edits/tracks';
import {editUndone} from '../../stores/slices/song';
import {addTrack} from '../arranging/addTrack';
import {Files} from '../Files';
import {
  closeProject,
  createProject,
  listProjects,
  listVersions,
  openProject,
  openVersionCopy,
  saveProject,
} from '.';
import {documentIn, folderOf} from './folder';

const app = setUpApp();
let id;

beforeEach(async () => {
  await app.launch();
  await app.dispatch(createProject());
  id = app.projectId();
});

const reopenAt = async (...tempos) => {
  for (const tempo of tempos) {
    app.dispatch(tempoSet({tempo}));
    await app.dispatch(openProject(id));
  }
};

const wavs = () => filesUnder(folderOf(id)).filter(it => it.endsWith('.wav'));

test('the last five openings are kept, and one opens as a copy', async () => {
  await reopenAt(61, 62, 63, 64, 64, 65, 66);
  const versions = await listVersions(id);
  expect(versions.map(({tempo}) => tempo)).toEqual([66, 65, 64, 63, 62]);
  await app.dispatch(openVersionCopy(id, versions[3].version));
  expect(app.song().project).toMatchObject({name: 'Untitled copy', tempo: 63});
  expect((await listProjects()).find(it => it.id === id).tempo).toBe(66);
});

test('a damaged document opens from its last good version, says so, and is kept', async () => {
  app.dispatch(tempoSet({tempo: 95}));
  await app.dispatch(closeProject());
  writeBytes(documentIn(folderOf(id)), '{"formatVersion":1,"proj');
  expect(await listProjects()).toMatchObject([
    {name: 'Untitled', problem: expect.stringContaining('not valid JSON')},
  ]);

  await app.launch();
  expect(app.song().project.tempo).toBe(95);
  expect(app.notices).toMatchObject([{title: 'Opened the last good version'}]);
  await reopenAt(61, 62, 63, 64, 65, 66);
  const kept = filesUnder('.').find(it => /damaged.*project.json/.test(it));
  expect(await Files.readText(kept)).toBe('{"formatVersion":1,"proj');
});

test('audio stays while an undo step needs it', async () => {
  await app.dispatch(addTrack('drum'));
  app.dispatch(editUndone());
  await app.dispatch(saveProject());
  expect(wavs()).toHaveLength(16);
  await app.dispatch(closeProject());
  expect(wavs()).toEqual([]);
});

test('audio stays while a version needs it, and the user’s own files always do', async () => {
  writeBytes(`${folderOf(id)}/my mix.wav`, 'RIFF');
  const trackId = await app.dispatch(addTrack('drum'));
  await reopenAt(60);
  app.dispatch(trackDeleted({trackId}));
  await reopenAt(61, 62, 63, 64);
  expect(wavs()).toHaveLength(17);
  await reopenAt(65);
  expect(wavs()).toEqual(['my mix.wav']);
});
