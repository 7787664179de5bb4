/** Carrying clips to another time or track: move, duplicate and paste. */
import {isEqual} from 'lodash-es';
import {Refusal} from '../Refusal';
import {withEntry} from '../song/change';
import {Component} from '../song/components';
import {idsFrom} from '../song/ids';
import {inOrder} from '../song/queries';
import {findClips, withClips, withOwnPatterns, withoutClips} from './clipEdits';
import {keepingSeconds, shifted, spanOfAll} from './clipSpans';

/** Tracks of one kind can trade clips: 'audio', 'drum' (it plays a kit) or 'instrument'. */
export const trackKind = ({type, instrumentRef}) => {
  if (type === 'audio') {
    return type;
  }
  return instrumentRef === Component.drum ? 'drum' : 'instrument';
};

/**
 * The ids of the tracks `deltaRows` from those that the clips have in `source`, by the id of each;
 * null unless every clip has a like track there.
 */
const likeTracks = (song, source, clips, deltaRows) => {
  const fromRows = inOrder(source.tracks);
  const toRows = inOrder(song.tracks);
  const targets = new Map();
  for (const trackId of new Set(clips.map(clip => clip.trackId))) {
    const from = source.tracks[trackId];
    const to = toRows[fromRows.indexOf(from) + deltaRows];
    if (!to || trackKind(to) !== trackKind(from)) {
      return null;
    }
    targets.set(trackId, to.id);
  }
  return targets;
};

const carried = (song, source, clips, deltaTicks, targets) =>
  clips.map(clip => ({
    ...keepingSeconds(
      shifted(clip, deltaTicks, song.project),
      song.project,
      clip,
      source.project,
    ),
    trackId: targets?.get(clip.trackId) ?? clip.trackId,
  }));

/**
 * Lays clips that came from `source`. A pattern belongs to one track, so a clip that has left its
 * own, or whose pattern has been deleted since, gets a copy.
 */
const withCarriedClips = (song, source, clips, idSeed) => {
  const fileIds = clips.flatMap(clip =>
    clip.audioFileId ? [clip.audioFileId, ...clip.takeIds] : [],
  );
  const filed = fileIds.reduce(
    (next, id) => withEntry(next, 'audioFiles', id, source.audioFiles[id]),
    song,
  );
  const strays = clips.filter(
    ({patternId, trackId}) => song.patterns[patternId]?.trackId !== trackId,
  );
  const parted = withOwnPatterns(filed, strays, {
    source,
    idSeed: `${idSeed}-pattern`,
  });
  return withClips(parted.song, {clips: clips.map(parted.repoint), idSeed});
};

/**
 * The clips as they are after a move. They stop at the song's start, and stay on their tracks unless
 * each has a like track `deltaRows` away.
 */
const movedClips = (song, {clipIds, deltaTicks, deltaRows = 0}) => {
  const clips = findClips(song, clipIds);
  const {startTick} = spanOfAll(clips, song.project);
  const targets = likeTracks(song, song, clips, deltaRows);
  return carried(song, song, clips, Math.max(deltaTicks, -startTick), targets);
};

export const withClipsMoved = (song, payload) => {
  const moved = movedClips(song, payload);
  return isEqual(moved, findClips(song, payload.clipIds))
    ? song
    : withCarriedClips(
        withoutClips(song, payload),
        song,
        moved,
        payload.idSeed,
      );
};

/** The ids that duplicating or pasting gives to `count` clips. */
export const copyIdsFrom = (idSeed, count) =>
  Array.from({length: count}, idsFrom(idSeed));

const asCopies = (clips, idSeed) => {
  const ids = copyIdsFrom(idSeed, clips.length);
  return clips.map((clip, index) => ({
    ...clip,
    id: ids[index],
    continuesPrevious:
      clip.continuesPrevious && clips[index - 1]?.trackId === clip.trackId,
  }));
};

/** Repeats the clips straight after the last of them. The copies share their patterns. */
export const withClipsDuplicated = (song, {clipIds, idSeed}) => {
  const clips = findClips(song, clipIds);
  const {startTick, endTick} = spanOfAll(clips, song.project);
  const copies = carried(song, song, clips, endTick - startTick);
  return withClips(song, {clips: asCopies(copies, idSeed), idSeed});
};

/**
 * Pastes clips of `source`, the song as it was when they were copied, at `tick`. The top one goes to
 * `trackId` if the tracks from there on suit them; otherwise they return to their own.
 */
export const withClipsPasted = (
  song,
  {source, clipIds, tick, trackId, idSeed},
) => {
  const clips = findClips(source, clipIds);
  const topRow = inOrder(source.tracks).findIndex(({id}) =>
    clips.some(clip => clip.trackId === id),
  );
  const row = inOrder(song.tracks).findIndex(({id}) => id === trackId);
  const targets = likeTracks(song, source, clips, row - topRow);
  if (!targets && clips.some(clip => !(clip.trackId in song.tracks))) {
    throw new Refusal('Choose a track of the same kind to paste these clips.');
  }
  const deltaTicks = tick - spanOfAll(clips, song.project).startTick;
  const copies = carried(song, source, clips, deltaTicks, targets);
  return withCarriedClips(song, source, asCopies(copies, idSeed), idSeed);
};
