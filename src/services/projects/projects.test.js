import fs from 'node:fs';
import {diskPath, setRoots} from '../../../native/node/paths';
import {setUpApp} from '../../../test/support/appRig';
import {plainDocument} from '../../../test/support/plainDocument';
import {renderOffline} from '../../../test/support/renderOffline';
import {noise, peakOf} from '../../../test/support/signals';
import {buildSong, notesAt} from '../../../test/support/songs';
import {kitWith, writeBytes, writeSound} from '../../../test/support/sounds';
import {filesUnder} from '../../../test/support/storage';
import {Files} from '../Files';
import {
  closeProject,
  createProject,
  deleteProject,
  duplicateProject,
  listProjects,
  openProject,
  renameProject,
} from '.';
import {folderOf} from './folder';

const app = setUpApp();
beforeEach(() => app.launch());

const names = async () => (await listProjects()).map(({name}) => name).sort();
const render = () =>
  renderOffline(app.song(), {folder: folderOf(app.projectId())});

/** Three pads and an audio clip. */
const build = async ({folder}) => {
  const [take, ...hits] = [1, 2, 3, 4].map(seed =>
    writeSound(`sound${seed}`, [noise(500, seed)]),
  );
  for (const {fileUri} of [take, ...hits]) {
    await Files.move(`project/${fileUri}`, `${folder}/${fileUri}`);
  }
  const notes = [36, 37, 38].flatMap(pitch => notesAt([pitch * 50], {pitch}));
  return buildSong({
    audioFiles: [take],
    tracks: [
      {...kitWith(...hits.map(sample => ({sample}))), notes},
      {type: 'audio', clips: [{audioFileId: take.id, startBar: 1}]},
    ],
  });
};

test('New opens an empty song under a free name, once for a double tap', async () => {
  await Promise.all([createProject(), createProject()].map(app.dispatch));
  await app.dispatch(createProject());
  expect(app.song()).toMatchObject({project: {tempo: 120}, tracks: {}});
  expect(await names()).toEqual(['Untitled', 'Untitled 2']);
});

test('a duplicate sounds the same after the original is renamed and deleted', async () => {
  await app.dispatch(createProject({build}));
  const [id, original] = [app.projectId(), await render()];
  await app.dispatch(closeProject());
  await app.dispatch(duplicateProject(id));
  await app.dispatch(renameProject(id, '../A/B'));
  expect(await names()).toEqual(['../A/B', 'Test song copy']);

  await app.dispatch(deleteProject(id));
  expect(filesUnder(folderOf(id))).toEqual([]);
  const [copy] = await listProjects();
  expect(copy.thumbnail.map(({spans}) => spans)).toEqual([
    [[0, 0.5]],
    [[0.5, 1]],
  ]);
  await app.dispatch(openProject(copy.id));
  expect(app.song().project.id).toBe(copy.id);
  expect((await render()).left).toEqual(original.left);
});

test('a project sounds the same after its whole storage has moved', async () => {
  const [before, after] = ['before', 'after'].map(diskPath);
  setRoots({storage: before});
  await app.dispatch(createProject({build}));
  const {left} = await render();
  await app.dispatch(closeProject());
  fs.renameSync(before, after);
  setRoots({storage: after});
  await app.launch();
  for (const frame of [45000, 46250, 47500, 96000]) {
    expect(peakOf(left.subarray(frame, frame + 500))).toBeGreaterThan(0.1);
  }
  expect((await render()).left).toEqual(left);
});

test('listing reads a document only when its summary is absent or stale', async () => {
  const store = name =>
    writeBytes(
      'projects/by hand/project.json',
      JSON.stringify(plainDocument()).replace('By hand', name),
    );
  store('First');
  expect(await names()).toEqual(['First']);
  store('The second');
  expect(await names()).toEqual(['The second']);
  const readText = jest.spyOn(Files, 'readText');
  await listProjects();
  expect(readText.mock.calls).toEqual([['projects/by hand/summary.json']]);
  readText.mockRestore();
});

test('a project of a newer format is listed with the reason, refused and left alone', async () => {
  const text = JSON.stringify({formatVersion: 2});
  writeBytes('projects/newer/project.json', text);
  expect((await listProjects())[0].problem).toContain('newer Kilnbeat');
  expect(await app.dispatch(openProject('newer'))).toBe(false);
  expect(await app.dispatch(renameProject('newer', 'Mine'))).toBe(false);
  expect(app.notices[0].detail).toContain('newer Kilnbeat');
  expect(filesUnder('projects')).toEqual(['newer/project.json']);
  expect(await Files.readText('projects/newer/project.json')).toBe(text);
});

test('a document past the limit is refused unread', async () => {
  writeBytes('projects/huge/project.json', '');
  fs.truncateSync(diskPath('projects/huge/project.json'), 2 ** 28 + 1);
  expect((await listProjects())[0].problem).toContain('at most 256 MB');
});

test('a last project that is missing leaves the browser open, with no message', async () => {
  await app.launch({lastProjectId: 'gone'});
  expect([app.song(), app.notices]).toEqual([null, []]);
});

test('a project that another writer holds cannot be opened, renamed or deleted', async () => {
  await app.dispatch(createProject());
  const id = app.projectId();
  await app.dispatch(closeProject());
  await Files.lock(folderOf(id));
  for (const verb of [openProject, renameProject, deleteProject]) {
    expect(await app.dispatch(verb(id, 'Mine'))).toBe(false);
  }
  expect(await names()).toEqual(['Untitled']);
});
