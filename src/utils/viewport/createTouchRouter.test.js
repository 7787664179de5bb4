import {AXES, createTouchRouter} from './createTouchRouter';
import {createViewport} from './createViewport';

const FRAME_MS = 16;

beforeEach(() => {
  jest.useFakeTimers();
  global.requestAnimationFrame = onFrame =>
    setTimeout(() => onFrame(Date.now()), FRAME_MS);
  global.cancelAnimationFrame = clearTimeout;
});

/** A finger that has come down at x = 200 and slid to `x`. */
const slideTo = (x, handlers = {}, fingers = 1) => {
  const viewport = createViewport({
    pxPerTick: 1,
    lengthTicks: 1e5,
    heightPx: 1e5,
    minPxPerTick: 1,
    maxPxPerTick: 1,
  });
  viewport.moveTo({width: 400, height: 400});
  const router = createTouchRouter(viewport, AXES.xy, () => handlers);
  router.addFingers({
    changedTouches: [{x: 200, y: 200}],
    numberOfTouches: fingers,
  });
  router.begin({x: 200, y: 200, numberOfPointers: fingers});
  router.startMoving({x, y: 195});
  router.move({x, y: 195, changeX: x - 200, changeY: -5});
  return {router, view: viewport.getView};
};

const spyDrag = () => ({move: jest.fn(), end: jest.fn(), cancel: jest.fn()});

it('coasts along the one axis of a flick, and comes to rest', () => {
  const {router, view} = slideTo(100);
  router.stopMoving({velocityX: -1000, velocityY: -300});
  jest.runAllTimers();
  expect(view().y).toBe(0);
  expect(view().x).toBeCloseTo(600, -1);
});

it('scrolls only at an edge while its owner drags, and tells the owner as it does', () => {
  const drag = spyDrag();
  const {router, view} = slideTo(300, {onDragStart: () => drag});
  jest.advanceTimersByTime(1000);
  expect(view().x).toBe(0);

  router.move({x: 399, y: 195});
  jest.advanceTimersByTime(1000);
  router.stopMoving({});
  expect(view().x).toBeGreaterThan(400);
  expect(drag.move.mock.lastCall[0].tick).toBe(view().x + 399);
  expect(jest.getTimerCount()).toBe(0);
});

it('gives a drag up for a second finger', () => {
  const drag = spyDrag();
  const {router, view} = slideTo(300, {onDragStart: () => drag});
  router.addFingers({changedTouches: [], numberOfTouches: 2});
  router.move({x: 250, y: 195, changeX: -50, changeY: 0});
  router.stopMoving({});
  expect([drag.cancel.mock.calls.length, drag.end.mock.calls.length]).toEqual([
    1, 0,
  ]);
  expect(view().x).toBe(50);
});

it('scrolls, and starts no drag, with two fingers that land at once', () => {
  const onDragStart = jest.fn(spyDrag);
  const {view} = slideTo(100, {onDragStart}, 2);
  expect(onDragStart).not.toHaveBeenCalled();
  expect(view().x).toBe(100);
});

it('neither scrolls nor taps with a finger that was claimed as it landed', () => {
  const onTap = jest.fn();
  const {router, view} = slideTo(100, {onFingerDown: () => true, onTap});
  router.release();
  router.tap();
  expect(view().x).toBe(0);
  expect(onTap).not.toHaveBeenCalled();
});
