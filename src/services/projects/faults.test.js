import {injectFaults, isKilled} from '../../../test/standIns/Files';
import {setUpApp} from '../../../test/support/appRig';
import {buildSong, notesAt} from '../../../test/support/songs';
import {filesUnder} from '../../../test/support/storage';
import {until} from '../../../test/support/until';
import {seededRandom} from '../../music/random';
import {withEntry} from '../../music/song/change';
import {filesImported} from '../../stores/edits/project';
import {closeProject, createProject, openProject, saveProject} from '.';
import {folderOf, readSong} from './folder';

jest.useFakeTimers({doNotFake: ['setImmediate', 'nextTick', 'Date']});

const app = setUpApp();

const FAULTS = 1000;
const NOTES = 40;

/** Each edit lengthens one more note by a tick, so a song tells how many edits it holds. */
const editsIn = song => {
  expect(song.notes['t0-p0']).toHaveLength(NOTES);
  return song.notes['t0-p0'].reduce((sum, it) => sum + it.durationTicks - 1, 0);
};

const edit = async () => {
  const turn = editsIn(app.song()) % NOTES;
  const notes = app
    .song()
    .notes['t0-p0'].map((note, at) =>
      at === turn ? {...note, durationTicks: note.durationTicks + 1} : note,
    );
  app.dispatch(
    filesImported({song: withEntry(app.song(), 'notes', 't0-p0', notes)}),
  );
  await jest.advanceTimersByTimeAsync(0);
};

test(`${FAULTS} kills, full disks and short writes lose no edit and damage no document`, async () => {
  const random = seededRandom(1);
  const pick = count => Math.floor(random() * count);
  const notes = notesAt([...Array(NOTES).keys()], {durationTicks: 1});
  await app.launch();
  await app.dispatch(
    createProject({build: () => buildSong({tracks: [{notes}]})}),
  );
  const id = app.projectId();

  let [faults, edits, savedEdits] = [0, 0, 0];
  while (faults < FAULTS) {
    await edit();
    edits++;
    const closes = pick(4) === 0;
    const fault = {
      kind: pick(2) ? 'kill' : 'full',
      keptBytes: pick(2) * pick(5000),
    };
    let stepsLeft = pick(closes ? 8 : 4);
    injectFaults(() => stepsLeft-- === 0 && ++faults && fault);

    let outcome = null;
    app
      .dispatch(closes ? closeProject() : saveProject())
      .then(it => (outcome = it));
    await until(() => outcome !== null || isKilled());
    injectFaults();
    if (isKilled()) {
      await app.launch();
      expect(app.notices).toEqual([]);
    } else if (!app.song()) {
      await app.dispatch(openProject(id));
    }

    const storedEdits = editsIn(await readSong(folderOf(id)));
    expect(outcome ? [edits] : [savedEdits, edits]).toContain(storedEdits);
    expect(editsIn(app.song())).toBe(edits);
    savedEdits = storedEdits;
  }
  await app.dispatch(closeProject());
  expect(filesUnder('.').filter(name => name.endsWith('.part'))).toEqual([]);
}, 600000);
