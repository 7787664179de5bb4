import {allStrips} from '../../music/routing';

export const TRACK_HEIGHT = 62;
export const LANE_HEIGHT = 72;

/**
 * The Arranger from top to bottom, as `{key, track, trackIndex, lane, top, bottom}`: each track,
 * then its `lanes`. The lanes of buses come last, with the bus as `track`.
 */
export const layOutRows = ({tracks, buses, lanes}) => {
  let bottom = 0;
  return allStrips({tracks, buses}).flatMap((track, trackIndex) => {
    const songLanes = lanes[track.id] ?? [];
    return (track.id in tracks ? [null, ...songLanes] : songLanes).map(lane => {
      const top = bottom;
      bottom += lane ? LANE_HEIGHT : TRACK_HEIGHT;
      const key = `${track.id} ${lane?.id}`;
      return {key, track, trackIndex, lane, top, bottom};
    });
  });
};

export const rowsHeight = rows => rows[rows.length - 1]?.bottom ?? 0;

/** Undefined below the last row. */
export const rowAt = (rows, y) => rows.find(row => y < row.bottom);

export const nearestRow = (rows, y) => rowAt(rows, y) ?? rows[rows.length - 1];

export const rowsWithin = (rows, {top, bottom}) =>
  rows.filter(row => row.bottom > top && row.top <= bottom);
