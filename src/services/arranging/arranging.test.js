import fc from 'fast-check';
import {noop, times} from 'lodash-es';
import {
  actionFor,
  anyEdit,
  smallArrangement,
} from '../../../test/support/arrangement';
import {openLiveRig} from '../../../test/support/liveRig';
import {renderOffline} from '../../../test/support/renderOffline';
import {expectToReopen} from '../../../test/support/reopen';
import {largestDifference, noise, peakOf} from '../../../test/support/signals';
import {BAR_TICKS, buildSong, notesAt} from '../../../test/support/songs';
import {kitWith, writeSound} from '../../../test/support/sounds';
import {storeInTempFolder} from '../../../test/support/storage';
import {spanOf} from '../../music/clips/clipSpans';
import {Refusal} from '../../music/Refusal';
import {withEntry} from '../../music/song/change';
import {makeNote} from '../../music/song/records';
import {withMeter} from '../../music/timing/meterEdits';
import {createStore} from '../../stores/createStore';
import {clipsMadeUnique, clipsSplit} from '../../stores/edits/clips';
import {trackDeleted, trackDuplicated} from '../../stores/edits/tracks';
import {selectCurrentPattern, selectSong} from '../../stores/selector';
import {editRedone, editUndone, songOpened} from '../../stores/slices/song';
import {play, stop} from '../transport';
import {startTransportJobs} from '../transport/jobs';
import {addTrack} from './addTrack';

storeInTempFolder();

const SECOND = 48000;
const SEED = 7;

const openStore = song => {
  const {dispatch, getState} = createStore({onRefusal: noop});
  dispatch(songOpened({song, folder: 'project'}));
  return {dispatch, getState, song: () => selectSong(getState())};
};

const tryEdit = ({dispatch, song}, edit, first) => {
  const action = actionFor(edit, song(), first);
  try {
    action && dispatch(action);
  } catch (error) {
    expect(error).toBeInstanceOf(Refusal);
  }
};

const expectSameSound = (heard, expected) => {
  expect(heard.left).toHaveLength(expected.left.length);
  expect(largestDifference(heard.left, expected.left)).toBeLessThan(1e-4);
  expect(largestDifference(heard.right, expected.right)).toBeLessThan(1e-4);
};

it.each([
  ['drum', 36],
  ['instrument', 60],
])(
  'a new %s track has a sound, a one-bar pattern and a looped four-bar clip',
  async (type, pitch) => {
    const {dispatch, getState, song} = openStore(buildSong());
    const trackId = await dispatch(addTrack(type));
    const {id: patternId, lengthBars} = selectCurrentPattern(getState());
    expect(lengthBars).toBe(1);
    expect(song().clips[trackId]).toMatchObject([
      {patternId, startBar: 0, lengthBars: 4},
    ]);
    expect(song().project).toMatchObject({loopOn: true, loopEndBar: 4});

    const note = makeNote({id: 'note', patternId, startTick: 0, pitch});
    const {left} = await renderOffline(
      withEntry(song(), 'notes', patternId, [note]),
    );
    expect(peakOf(left.subarray(6 * SECOND))).toBeGreaterThan(0.02);
  },
);

it('any run of edits leaves clips in order and apart, in a song that reopens', () => {
  const first = smallArrangement();
  fc.assert(
    fc.property(fc.array(anyEdit, {minLength: 10, maxLength: 30}), edits => {
      const store = openStore(first);
      edits.forEach(edit => tryEdit(store, edit, first));
      const {clips, project} = store.song();
      const ids = Object.values(clips).flatMap(list => list.map(({id}) => id));
      expect(new Set(ids).size).toBe(ids.length);
      for (const list of Object.values(clips)) {
        const spans = list.map(clip => spanOf(clip, project));
        spans.forEach(({startTick, endTick}, index) => {
          expect(startTick).toBeGreaterThanOrEqual(
            spans[index - 1]?.endTick ?? 0,
          );
          expect(endTick).toBeGreaterThan(startTick);
        });
      }
      expectToReopen(store.song());
    }),
    {seed: SEED, numRuns: 150},
  );
});

it('100 undos restore each earlier song, and 100 redos each later one', () => {
  const first = smallArrangement();
  const store = openStore(first);
  const songs = [JSON.stringify(first)];
  for (const edit of fc.sample(anyEdit, {seed: SEED, numRuns: 400})) {
    const before = store.song();
    if (songs.length <= 100) {
      tryEdit(store, edit, first);
    }
    if (store.song() !== before) {
      songs.push(JSON.stringify(store.song()));
    }
  }
  const after = action => () => {
    store.dispatch(action());
    return JSON.stringify(store.song());
  };
  expect(times(100, after(editUndone))).toEqual(songs.slice(0, 100).reverse());
  expect(times(100, after(editRedone))).toEqual(songs.slice(1));
});

it('after any run of edits made while playing, the engine sounds as one loaded afresh', () => {
  const first = smallArrangement();
  const jobs = [startTransportJobs];
  const playFromTheStart = ({dispatch, render}) => {
    dispatch(stop());
    render(SECOND / 2);
    dispatch(play());
    return render(4 * SECOND);
  };
  fc.assert(
    fc.property(fc.array(anyEdit, {minLength: 3, maxLength: 10}), edits => {
      const rig = openLiveRig(first, {jobs});
      rig.dispatch(play());
      for (const edit of edits) {
        rig.render(edit.tick);
        tryEdit(rig, edit, first);
      }
      const heard = playFromTheStart(rig);
      expectSameSound(heard, playFromTheStart(openLiveRig(rig.song(), {jobs})));
    }),
    {seed: SEED, numRuns: 15},
  );
});

it('splitting never changes what is heard, chance and held notes included', async () => {
  const whole = smallArrangement();
  const expected = await renderOffline(whole);
  expect(peakOf(expected.left)).toBeGreaterThan(0.3);
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.nat(5 * BAR_TICKS), {minLength: 4, maxLength: 8}),
      async ticks => {
        const {dispatch, song} = openStore(whole);
        for (const tick of ticks) {
          const clipIds = Object.values(song().clips).flatMap(list =>
            list.map(({id}) => id),
          );
          dispatch(clipsSplit({clipIds, tick}));
        }
        expectSameSound(await renderOffline(song()), expected);
      },
    ),
    {seed: SEED, numRuns: 10},
  );
});

it('a held note rings on across a split after one half is made unique', async () => {
  const whole = smallArrangement();
  const {dispatch, song} = openStore(whole);
  dispatch(clipsSplit({clipIds: ['t1-c0'], tick: 2.5 * BAR_TICKS}));
  dispatch(clipsMadeUnique({clipIds: ['t1-c0']}));
  expect(song().clips.t1[0].patternId).not.toBe('t1-p0');
  expectSameSound(await renderOffline(song()), await renderOffline(whole));
});

it('“Keep the sound” leaves every frame as it was', async () => {
  const song = smallArrangement();
  const changed = withMeter(song, {
    timeSigNum: 7,
    timeSigDen: 8,
    keep: 'sound',
  });
  expectSameSound(await renderOffline(changed), await renderOffline(song));
});

it('a duplicated track sounds as its original did, with its automation', async () => {
  const original = smallArrangement();
  const {dispatch, song} = openStore(original);
  dispatch(trackDuplicated({trackId: 't1'}));
  dispatch(trackDeleted({trackId: 't1'}));
  expectSameSound(await renderOffline(song()), await renderOffline(original));
});

it('undo brings a deleted track back with all its edits, sounding the same', () => {
  const sample = writeSound('hit', [noise(4000)]);
  const song = buildSong({
    tracks: [
      {
        name: 'Top',
        volumeDb: -9,
        ...kitWith({sample, pitchSemis: 5, startFrac: 0.25, chokeGroup: 2}),
        notes: notesAt([0, 960, 1920, 2880], {pitch: 36}),
        clips: [{}, {startBar: 1}],
      },
    ],
  });
  const {
    dispatch,
    render,
    song: current,
  } = openLiveRig(song, {jobs: [startTransportJobs]});
  const playTwoBars = () => {
    dispatch(stop());
    render(SECOND);
    dispatch(play());
    return render(4 * SECOND);
  };
  const before = playTwoBars();
  expect(peakOf(before.left)).toBeGreaterThan(0.05);

  dispatch(trackDeleted({trackId: 't0'}));
  expect(current()).toEqual({...buildSong(), project: song.project});
  expect(peakOf(playTwoBars().left)).toBe(0);

  [editUndone, editRedone, editUndone].forEach(step => dispatch(step()));
  expect(current()).toEqual(song);
  expectSameSound(playTwoBars(), before);
});
