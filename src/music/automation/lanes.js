/** Lane edits. A lane is named by `{trackId, laneId}`, and values run from 0 to 1. */
import {clamp, isEqual} from 'lodash-es';
import {parseParamId} from '../params/address';
import {withEntry} from '../song/change';
import {isBuiltIn} from '../song/components';
import {idsFrom} from '../song/ids';
import {lanesOf, slotsOf} from '../song/queries';
import {makeLane} from '../song/records';
import {withStroke} from './points';

/** A null `patternId` finds the lane that runs along the song. */
export const findLane = (song, {trackId, patternId = null, paramId}) =>
  lanesOf(song, trackId).find(
    lane => lane.patternId === patternId && lane.target.paramId === paramId,
  );

const targetOf = (song, {trackId, paramId}) => {
  const {slotId} = parseParamId(paramId);
  const slot = slotsOf(song, trackId).find(({id}) => id === slotId);
  const isPlugin = slot && !isBuiltIn(slot.componentId);
  return {kind: isPlugin ? 'plugin' : 'internal', paramId};
};

/** A parameter has at most one lane in each pattern, and one along the song. */
export const addLane = (song, {idSeed, ...place}) => {
  if (findLane(song, place)) {
    return song;
  }
  const {trackId, patternId = null} = place;
  const lane = makeLane({
    id: idsFrom(idSeed)(),
    trackId,
    patternId,
    target: targetOf(song, place),
  });
  return withEntry(song, 'lanes', trackId, [...lanesOf(song, trackId), lane]);
};

export const deleteLane = (song, {trackId, laneId}) =>
  withEntry(
    song,
    'lanes',
    trackId,
    lanesOf(song, trackId).filter(({id}) => id !== laneId),
  );

export const changePoints = (song, {trackId, laneId}, change) => {
  const lanes = lanesOf(song, trackId);
  const lane = lanes.find(({id}) => id === laneId);
  const points = lane && change(lane.points);
  return isEqual(points, lane?.points)
    ? song
    : withEntry(
        song,
        'lanes',
        trackId,
        lanes.map(other => (other === lane ? {...lane, points} : other)),
      );
};

const tidy = ({tick, value}) => ({
  tick: Math.max(0, Math.round(tick)),
  value: clamp(value, 0, 1),
});

/** `points`, one or more in order, take the place of those in their span. */
export const drawPoints = (song, {points, ...lane}) =>
  changePoints(song, lane, before => withStroke(before, points.map(tidy)));

/** A point stays between its neighbours, so that its index holds through a drag. */
export const movePoint = (song, {index, tick, value, ...lane}) =>
  changePoints(song, lane, points =>
    points.map((point, at) => {
      if (at !== index) {
        return point;
      }
      const earliest = Math.min(point.tick, (points[at - 1]?.tick ?? -1) + 1);
      const latest = Math.max(
        point.tick,
        (points[at + 1]?.tick ?? Infinity) - 1,
      );
      return tidy({tick: clamp(tick, earliest, latest), value});
    }),
  );

export const deletePoint = (song, {index, ...lane}) =>
  changePoints(song, lane, points => points.filter((_, at) => at !== index));

export const clearLane = (song, lane) => changePoints(song, lane, () => []);
