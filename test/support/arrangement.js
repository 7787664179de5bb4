/** A small song with every kind of clip, and random runs of the Arranger's edits to try on it. */
import fc from 'fast-check';
import {withEntry} from '../../src/music/song/change';
import {makeLane} from '../../src/music/song/records';
import * as clips from '../../src/stores/edits/clips';
import * as patterns from '../../src/stores/edits/patterns';
import {patternDropped} from '../../src/stores/edits/performance';
import * as timing from '../../src/stores/edits/timing';
import * as tracks from '../../src/stores/edits/tracks';
import {newId} from '../../src/utils/newId';
import {noise, sine} from './signals';
import {BAR_TICKS, buildSong, notesAt} from './songs';
import {kitWith, writeSound} from './sounds';

/** Writes its sounds too, so call `storeInTempFolder()` first. */
export const smallArrangement = () => {
  const click = writeSound('click', [noise(200)]);
  const tone = writeSound('tone', [sine(330, 96000, {level: 0.2})]);
  const take = writeSound('take', [sine(220, 72000, {level: 0.2})]);
  const song = buildSong({
    tempo: 240,
    audioFiles: [take],
    tracks: [
      {
        ...kitWith({sample: click}),
        patterns: [
          {
            notes: notesAt([0, 480, 960, 1920, 2880, 3600], {
              pitch: 36,
              chance: 0.6,
            }),
          },
          {
            lengthBars: 2,
            swingPercent: 66,
            notes: notesAt([240, 4080], {pitch: 36, ratchet: 3}),
          },
        ],
        clips: [{lengthBars: 3}, {pattern: 1, startBar: 3}],
      },
      {
        ...kitWith({sample: tone, oneShot: false}),
        notes: notesAt([480], {pitch: 36, durationTicks: 3000}),
        clips: [{startBar: 1, lengthBars: 3}],
      },
      {
        type: 'audio',
        clips: [
          {audioFileId: 'take', lengthBars: 1.5, fadeInSeconds: 0.1},
          {audioFileId: 'take', startBar: 2, lengthBars: 3, loop: true},
        ],
      },
    ],
  });
  const sweep = makeLane({
    id: 'sweep',
    trackId: 't1',
    target: {kind: 'internal', paramId: 'pan'},
    points: [
      {tick: BAR_TICKS, value: 0},
      {tick: 4 * BAR_TICKS, value: 1},
    ],
  });
  return withEntry(song, 'lanes', 't1', [sweep]);
};

/** Each makes an action from what was drawn, or nothing if the song lacks what it needs. */
const EDITS = {
  addClip: ({pattern, tick}) =>
    pattern &&
    clips.clipAdded({
      clipId: newId(),
      trackId: pattern.trackId,
      patternId: pattern.id,
      startTick: tick,
      endTick: tick + BAR_TICKS,
    }),
  move: ({clipIds, deltaTicks, small}) =>
    clipIds &&
    clips.clipsMoved({clipIds, deltaTicks, deltaRows: (small % 3) - 1}),
  resize: ({clipIds, deltaTicks, small}) =>
    clipIds &&
    clips.clipsResized({
      clipIds,
      deltaTicks,
      edge: small % 2 ? 'start' : 'end',
    }),
  split: ({clipIds, tick}) => clipIds && clips.clipsSplit({clipIds, tick}),
  duplicate: ({clipIds}) => clipIds && clips.clipsDuplicated({clipIds}),
  paste: ({first, track, tick, small}) =>
    track &&
    clips.clipsPasted({
      source: first,
      clipIds: [`t${small % 3}-c0`],
      tick,
      trackId: track.id,
    }),
  makeUnique: ({clipIds}) => clipIds && clips.clipsMadeUnique({clipIds}),
  deleteClips: ({clipIds}) => clipIds && clips.clipsDeleted({clipIds}),
  retimeAudio: ({audioClip, small}) =>
    audioClip &&
    clips.audioClipChanged({
      clipId: audioClip.id,
      loop: small % 2 === 0,
      fitBars: small % 3 || null,
    }),
  insertBars: ({bars}) => timing.barsInserted(bars),
  deleteBars: ({bars}) => timing.barsDeleted(bars),
  duplicateBars: ({bars}) => timing.barsDuplicated(bars),
  loop: ({bars}) => timing.loopSet(bars),
  mark: ({small}) => timing.markerNamed({bar: small, name: 'Verse'}),
  tempo: ({bars, small}) =>
    timing.tempoSet({tempo: 150 + 21 * small, tick: bars.startBar * BAR_TICKS}),
  meter: ({small, tick}) =>
    timing.meterSet({
      timeSigNum: 3 + small,
      timeSigDen: 8,
      keep: [undefined, 'bars', 'sound'][tick % 3],
    }),
  moveTrack: ({track, small}) =>
    track && tracks.trackMoved({trackId: track.id, index: small}),
  duplicateTrack: ({track}) =>
    track && tracks.trackDuplicated({trackId: track.id}),
  deleteTrack: ({track, small}) =>
    track && small < 4 && tracks.trackDeleted({trackId: track.id}),
  dropPattern: ({pattern, track, small}) =>
    pattern &&
    patternDropped({
      patternId: pattern.id,
      trackId: track.id,
      slotIndex: small,
    }),
  deletePattern: ({pattern}) =>
    pattern && patterns.patternDeleted({patternId: pattern.id}),
};

export const anyEdit = fc.record({
  name: fc.constantFrom(...Object.keys(EDITS)),
  picks: fc.array(fc.nat(99), {minLength: 1, maxLength: 3}),
  tick: fc.nat(5 * BAR_TICKS),
  deltaTicks: fc.integer({min: -2 * BAR_TICKS, max: 2 * BAR_TICKS}),
  small: fc.nat(7),
});

/** The action for one of `anyEdit` in `song`, if there is one. Pasted clips come from `first`. */
export const actionFor = ({name, picks, ...drawn}, song, first) => {
  const oneOf = (list, pick = picks[0]) => list[pick % list.length];
  const allClips = Object.values(song.clips).flat();
  const startBar = Math.floor(drawn.tick / BAR_TICKS);
  return EDITS[name]({
    ...drawn,
    first,
    bars: {startBar, endBar: startBar + picks.length},
    track: oneOf(Object.values(song.tracks)),
    pattern: oneOf(Object.values(song.patterns)),
    audioClip: oneOf(allClips.filter(clip => clip.audioFileId)),
    clipIds: allClips.length > 0 && picks.map(pick => oneOf(allClips, pick).id),
  });
};
