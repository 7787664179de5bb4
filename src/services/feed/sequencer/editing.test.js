import fc from 'fast-check';
import {map} from 'lodash-es';
import speaker from '../../../../test/standIns/AudioEngine';
import {CLICK_PITCH, clickKit} from '../../../../test/support/clicks';
import {openLiveRig} from '../../../../test/support/liveRig';
import {
  largestDifference,
  peakOf,
  sine,
} from '../../../../test/support/signals';
import {
  BIG_PATTERN_ID,
  buildSong,
  largeSong,
  notesAt,
} from '../../../../test/support/songs';
import {kitWith, writeSound} from '../../../../test/support/sounds';
import {storeInTempFolder} from '../../../../test/support/storage';
import {Refusal} from '../../../music/Refusal';
import * as clipEdits from '../../../stores/edits/clips';
import {
  laneAdded,
  laneCleared,
  laneDeleted,
  pointsDrawn,
} from '../../../stores/edits/lanes';
import {stripMuted} from '../../../stores/edits/mixing';
import {
  notesAdded,
  patternBarsSet,
  swingSet,
} from '../../../stores/edits/notes';
import {paramSet} from '../../../stores/edits/params';
import {patternDeleted} from '../../../stores/edits/patterns';
import {barsDuplicated, meterSet, tempoSet} from '../../../stores/edits/timing';
import {trackDeleted, trackDuplicated} from '../../../stores/edits/tracks';
import {editRedone, editUndone} from '../../../stores/slices/song';
import {decodeBatch} from '../../AudioEngine/wire';
import {play, stop} from '../../transport';
import {startTransportJobs} from '../../transport/jobs';

storeInTempFolder();

const jobs = [startTransportJobs];
const PARAM_IDS = [
  'volumeDb',
  'pan',
  'pad:36:gainDb',
  'midi:cc11',
  'midi:cc64',
];

const startingSong = () =>
  buildSong({
    tempo: 240,
    tracks: [
      {
        ...clickKit(),
        notes: notesAt([0, 700, 2000], {pitch: CLICK_PITCH, chance: 0.7}),
        clips: [{lengthBars: 2}],
      },
      {
        ...kitWith({
          sample: writeSound('tone', [sine(300, 200000)]),
          oneShot: false,
        }),
        notes: notesAt([100, 2400], {pitch: 36, durationTicks: 2000}),
        clips: [{}, {startBar: 1}],
      },
    ],
  });

/** Each takes records of the song and a number from 0 to 999, and gives an action if it can. */
const EDITS = [
  ({pattern}, n) =>
    pattern &&
    notesAdded({
      patternId: pattern.id,
      notes: [{startTick: 3 * n, durationTicks: n + 1, pitch: 36}],
    }),
  ({pattern}, n) =>
    pattern &&
    swingSet({patternId: pattern.id, swing: {swingPercent: 50 + (n % 25)}}),
  ({pattern}, n) =>
    pattern && patternBarsSet({patternId: pattern.id, lengthBars: 1 + (n % 3)}),
  ({pattern}) => pattern && patternDeleted({patternId: pattern.id}),
  ({clipIds}, n) =>
    clipIds &&
    clipEdits.clipsMoved({
      clipIds,
      deltaTicks: n - 300,
      deltaRows: (n % 3) - 1,
    }),
  ({clipIds}, n) =>
    clipIds &&
    clipEdits.clipsResized({
      clipIds,
      edge: n % 2 ? 'start' : 'end',
      deltaTicks: n,
    }),
  ({clipIds}, n) => clipIds && clipEdits.clipsSplit({clipIds, tick: 4 * n}),
  ({clipIds}) => clipIds && clipEdits.clipsMadeUnique({clipIds}),
  ({clipIds}) => clipIds && clipEdits.clipsDeleted({clipIds}),
  ({trackId}) => trackId && trackDuplicated({trackId}),
  ({trackId}) => trackId && trackDeleted({trackId}),
  ({trackId}, n) =>
    trackId && stripMuted({stripId: trackId, mute: n % 3 === 0}),
  ({trackId}, n) =>
    trackId && paramSet({trackId, paramId: PARAM_IDS[n % 3], value: -n / 1000}),
  ...[true, false].map(
    own =>
      ({pattern}, n) =>
        pattern &&
        laneAdded({
          trackId: pattern.trackId,
          patternId: own ? pattern.id : null,
          paramId: PARAM_IDS[n % 5],
        }),
  ),
  ...[0, 1, 2].map(
    beat =>
      ({lane}, n) =>
        lane &&
        pointsDrawn({
          ...lane,
          points: [
            {tick: 960 * beat, value: n / 1000},
            {tick: 960 * beat + n + 1, value: 0.9},
          ],
        }),
  ),
  ({lane}) => lane && laneCleared(lane),
  ({lane}) => lane && laneDeleted(lane),
  (records, n) => tempoSet({tempo: 200 + n / 10, tick: (n % 2) * 1920}),
  (records, n) =>
    meterSet({timeSigNum: 3 + (n % 5), timeSigDen: n % 2 ? 4 : 8}),
  () => barsDuplicated({startBar: 0, endBar: 1}),
  () => editUndone(),
  () => editUndone(),
  () => editRedone(),
];

const recordsOf = (song, n) => {
  const one = table =>
    Object.values(table)
      .flat()
      .at(n % Object.values(table).flat().length);
  const [clip, lane] = [one(song.clips), one(song.lanes)];
  return {
    trackId: one(song.tracks)?.id,
    pattern: one(song.patterns),
    clipIds: clip && [clip.id],
    lane: lane && {trackId: lane.trackId, laneId: lane.id},
  };
};

const tryEdit = (rig, action) => {
  try {
    rig.dispatch(action);
  } catch (error) {
    if (!(error instanceof Refusal)) {
      throw error;
    }
  }
};

test('after any edits while playing, no note hangs and the engine sounds like a fresh one', () =>
  fc.assert(
    fc.property(
      fc.array(fc.tuple(fc.nat(EDITS.length - 1), fc.nat(999)), {
        minLength: 25,
        maxLength: 40,
      }),
      steps => {
        const edited = openLiveRig(startingSong(), {jobs});
        edited.dispatch(play());
        for (const [edit, n] of steps) {
          const action = EDITS[edit](recordsOf(edited.song(), n), n);
          if (action) {
            tryEdit(edited, action);
          }
          edited.render(4 * n);
        }
        edited.dispatch(stop());
        edited.render(9600);
        expect(peakOf(edited.render(128).left)).toBe(0);
        edited.dispatch(play());
        const heard = edited.render(96000).left;

        const fresh = openLiveRig(edited.song(), {jobs});
        fresh.dispatch(play());
        expect(largestDifference(heard, fresh.render(96000).left)).toBeLessThan(
          1e-6,
        );
      },
    ),
    {seed: 3, numRuns: 40, unbiased: true, endOnFailure: true},
  ));

test('an edit of the large song sends only the pattern or the track that it changed', () => {
  const rig = openLiveRig(largeSong({scale: 0.1}));
  const send = jest.spyOn(speaker, 'send');
  rig.dispatch(
    notesAdded({patternId: BIG_PATTERN_ID, notes: [{startTick: 1, pitch: 20}]}),
  );
  rig.dispatch(clipEdits.clipsDeleted({clipIds: ['t5-c3']}));
  expect(send.mock.calls.map(([bytes]) => map(decodeBatch(bytes), 0))).toEqual([
    ['setPattern'],
    ['setPatternClips'],
  ]);
  send.mockRestore();
});
