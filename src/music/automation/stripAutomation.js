/** A strip's lanes as single curves along the song, for programs that know nothing of our patterns. */
import {range} from 'lodash-es';
import {travelToValue, valueToTravel} from '../params/spec';
import {STRIP_PARAMS} from '../params/stripParams';
import {
  clipEndTick,
  clipStartTick,
  clipsOf,
  patternTicks,
} from '../song/queries';
import {findLane} from './lanes';
import {indexAfter, indexFrom, valueAtTick} from './points';

/** A slope is straight along a control's travel. In real units, lines this short follow it closely. */
const LINES_PER_FULL_TRAVEL = 32;

const stretchOf = (points, fromTick, toTick) => {
  const end = indexFrom(points, toTick);
  return [
    {tick: fromTick, value: valueAtTick(points, fromTick)},
    ...points.slice(indexAfter(points, fromTick), end),
    points[end]?.tick === toTick
      ? points[end]
      : {tick: toTick, value: valueAtTick(points, toTick)},
  ];
};

/** A pattern's lane over each of its passes in one clip. */
const passesOf = (song, clip, points) => {
  const {project} = song;
  const startTick = clipStartTick(clip, project);
  const endTick = clipEndTick(clip, project);
  const length = patternTicks(song.patterns[clip.patternId], project);
  const firstOrigin = startTick - (clip.offsetTicks % length);
  return range(firstOrigin, endTick, length).flatMap(origin =>
    stretchOf(
      points,
      Math.max(startTick - origin, 0),
      Math.min(endTick - origin, length),
    ).map(({tick, value}) => ({tick: origin + tick, value})),
  );
};

/** The song's lane wins between its first and last points, and holds wherever no pattern's lane plays. */
const curveOf = (song, strip, spec) => {
  const pointsOf = patternId =>
    findLane(song, {trackId: strip.id, patternId, paramId: spec.key})?.points ??
    [];
  const along = pointsOf(null);
  const restAt = tick => ({
    tick,
    value: valueAtTick(along, tick) ?? valueToTravel(strip[spec.key], spec),
  });
  const repeated = clipsOf(song, strip.id)
    .filter(({patternId}) => patternId && pointsOf(patternId).length > 0)
    .map(clip => passesOf(song, clip, pointsOf(clip.patternId)))
    .filter(passes => passes.length > 0)
    .flatMap(passes => [
      restAt(passes[0].tick),
      ...passes,
      restAt(passes.at(-1).tick),
    ]);
  if (along.length === 0 || repeated.length === 0) {
    return [...along, ...repeated];
  }
  const lastTick = along.at(-1).tick;
  return [
    ...stretchOf(repeated, 0, along[0].tick),
    ...along,
    ...stretchOf(
      repeated,
      lastTick,
      Math.max(repeated.at(-1).tick, lastTick) + 1,
    ),
  ];
};

/** A step needs only the first and last point on its tick, and the song's start only the last. */
const withoutUnheard = points =>
  points.filter(
    ({tick}, at) =>
      tick !== points[at + 1]?.tick ||
      (tick > 0 && tick !== points[at - 1]?.tick),
  );

const inShortLines = points =>
  points.flatMap((to, at) => {
    const from = points[at - 1] ?? to;
    const lines = Math.ceil(
      Math.abs(to.value - from.value) * LINES_PER_FULL_TRAVEL,
    );
    const between = range(1, from.tick < to.tick ? lines : 0, 1).map(line => ({
      tick: from.tick + ((to.tick - from.tick) * line) / lines,
      value: from.value + ((to.value - from.value) * line) / lines,
    }));
    return [...between, to];
  });

/** Points of `{tick, value}` in real units, by the key of each strip parameter that has any. */
export const stripAutomation = (song, strip) =>
  Object.fromEntries(
    STRIP_PARAMS.map(spec => {
      const points = withoutUnheard(curveOf(song, strip, spec));
      return [
        spec.key,
        (spec.curve === 'linear' ? points : inShortLines(points)).map(
          ({tick, value}) => ({tick, value: travelToValue(value, spec)}),
        ),
      ];
    }).filter(([, points]) => points.length > 0),
  );
