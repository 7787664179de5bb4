import {spanOf} from '../../music/clips/clipSpans';
import {snapTick} from '../../music/grid';
import {clipEndTick, clipStartTick, clipsOf} from '../../music/song/queries';
import {rowsWithin} from './rows';

const EDGE_PX = 22;
/** A drag this short leaves a clip where it is, even off the grid. */
const STILL_PX = 6;

export const clipsWithin = (song, trackId, {fromTick, toTick}) =>
  clipsOf(song, trackId).filter(
    clip =>
      clipEndTick(clip, song.project) > fromTick &&
      clipStartTick(clip, song.project) <= toTick,
  );

export const clipsInBox = (song, rows, box) =>
  rowsWithin(rows, box).flatMap(({track, lane}) =>
    lane ? [] : clipsWithin(song, track.id, box),
  );

/** Which edge of a span a point grips: 'start', 'end' or null. Its middle third is never an edge. */
export const edgeAt = ({startTick, endTick}, {tick, pxPerTick}) => {
  const outside = EDGE_PX / pxPerTick;
  const inside = Math.min(outside, (endTick - startTick) / 3);
  if (tick >= endTick - inside && tick <= endTick + outside) {
    return 'end';
  }
  return tick >= startTick - outside && tick <= startTick + inside
    ? 'start'
    : null;
};

export const clipAt = (song, trackId, {tick}) =>
  clipsWithin(song, trackId, {fromTick: tick, toTick: tick})[0];

/** What a drag takes hold of, as `{clip, edge}`. A selected clip's edges reach past its ends. */
export const gripAt = (song, trackId, point, selectedClips) => {
  const edgeOf = clip => edgeAt(spanOf(clip, song.project), point);
  const under = clipAt(song, trackId, point);
  const clip = selectedClips.includes(under)
    ? under
    : (selectedClips.find(it => it.trackId === trackId && edgeOf(it)) ?? under);
  return clip && {clip, edge: edgeOf(clip)};
};

/** How far a drag from one point to another takes something at `anchorTick`, landing on the grid. */
export const snappedDelta = (anchorTick, from, to, gridTicks) => {
  const deltaTicks = to.tick - from.tick;
  return Math.abs(deltaTicks) * to.pxPerTick < STILL_PX
    ? 0
    : snapTick(anchorTick + deltaTicks, gridTicks) - anchorTick;
};
