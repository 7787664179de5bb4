import fc from 'fast-check';
import {songOf} from '../../../test/support/patterns';
import {buildSong} from '../../../test/support/songs';
import {slotParamId} from '../params/address';
import {addLane, deletePoint, drawPoints, movePoint} from './lanes';
import {extendStroke, thinPoints, valueAtTick} from './points';

const LANE = {trackId: 't0', paramId: 'pan', idSeed: 'lane', laneId: 'lane-0'};

const pointsOf = (...pairs) => pairs.map(([tick, value]) => ({tick, value}));
const pointsIn = song => song.lanes.t0[0].points;
const RAMP = drawPoints(addLane(songOf([]), LANE), {
  ...LANE,
  points: pointsOf([100, 0], [200, 1], [300, 0.5]),
});

test('values move in straight lines between points, and hold beyond them', () => {
  expect(
    [0, 150, 250, 999].map(tick => valueAtTick(pointsIn(RAMP), tick)),
  ).toEqual([0, 0.5, 0.75, 0.5]);
});

test('a parameter has one lane along the song and one in each pattern', () => {
  expect(addLane(RAMP, LANE)).toBe(RAMP);
  expect(addLane(RAMP, {...LANE, patternId: 't0-p0'}).lanes.t0).toHaveLength(2);
});

test('a lane knows whether it drives a plug-in', () => {
  const kindFor = componentId =>
    addLane(buildSong({tracks: [{componentId}]}), {
      ...LANE,
      paramId: slotParamId('t0-source', 'x'),
    }).lanes.t0[0].target.kind;
  expect([undefined, 'acme.piano'].map(kindFor)).toEqual([
    'internal',
    'plugin',
  ]);
});

test('drawing replaces only the points in its span', () => {
  expect(
    pointsIn(
      drawPoints(RAMP, {...LANE, points: pointsOf([150, 0.2], [250, 7])}),
    ),
  ).toEqual(pointsOf([100, 0], [150, 0.2], [250, 1], [300, 0.5]));
});

test('a stroke that doubles back draws over itself', () => {
  const [a, b, c, back] = pointsOf([0, 0], [100, 1], [200, 1], [50, 0.5]);
  expect(extendStroke([a, b, c], c, back)).toEqual([a, back, c]);
});

test('a point is moved no further than its neighbours, and can be deleted', () => {
  const moved = tick =>
    pointsIn(movePoint(RAMP, {...LANE, index: 1, tick, value: 0.3}))[1];
  expect([moved(0), moved(900)]).toEqual(pointsOf([101, 0.3], [299, 0.3]));
  expect(pointsIn(deletePoint(RAMP, {...LANE, index: 1}))).toEqual(
    pointsOf([100, 0], [300, 0.5]),
  );
});

test('thinning keeps only the ends of a straight run, and both sides of a step', () => {
  expect(
    thinPoints(
      pointsOf([0, 0], [10, 0.1], [20, 0.2], [20, 1], [30, 1], [40, 1]),
    ),
  ).toEqual(pointsOf([0, 0], [20, 0.2], [20, 1], [40, 1]));
});

test('thinning changes no value by half a step of a MIDI controller', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({min: -4, max: 6}), {
        minLength: 1,
        maxLength: 200,
        size: 'max',
      }),
      moves => {
        let value = 0.3;
        const points = moves.map((move, at) => ({
          tick: at * 16,
          value: (value += move / 1000),
        }));
        const thinned = thinPoints(points);
        const errors = points.map(point =>
          Math.abs(valueAtTick(thinned, point.tick) - point.value),
        );
        expect(Math.max(...errors)).toBeLessThan(0.5 / 127);
      },
    ),
    {seed: 1},
  );
});
