/** Scrolling that goes on by itself. Each function gives the one that stops it. */
import {clamp} from 'lodash-es';

/** The share of its speed that a flick keeps each millisecond, as in a UIScrollView. */
const DECELERATION = 0.998;
const RESTING_PX_PER_MS = 0.02;
const EDGE_PX = 32;
const EDGE_PX_PER_MS = 0.6;
/** A stall must not throw the view far. */
const LONGEST_FRAME_MS = 50;

/** Calls `step(elapsedMs)` on every frame for as long as it gives true. */
const everyFrame = step => {
  let lastMs = null;
  let request;
  const onFrame = nowMs => {
    const elapsedMs = Math.min(nowMs - (lastMs ?? nowMs), LONGEST_FRAME_MS);
    lastMs = nowMs;
    if (step(elapsedMs)) {
      request = requestAnimationFrame(onFrame);
    }
  };
  request = requestAnimationFrame(onFrame);
  return () => cancelAnimationFrame(request);
};

/** Speeds are in pixels a second. */
export const coast = (viewport, speedX, speedY) => {
  let perMs = 1 / 1000;
  return everyFrame(elapsedMs => {
    const before = viewport.getView();
    viewport.scrollBy(speedX * perMs * elapsedMs, speedY * perMs * elapsedMs);
    perMs *= DECELERATION ** elapsedMs;
    const isBlocked = elapsedMs > 0 && viewport.getView() === before;
    return !isBlocked && Math.hypot(speedX, speedY) * perMs > RESTING_PX_PER_MS;
  });
};

/** From -1 to 1. An edge that the drag began at pulls only once the finger has gone further in. */
const edgePull = (position, start, size) => {
  const low = Math.min(EDGE_PX, start - EDGE_PX / 2);
  const high = Math.max(size - EDGE_PX, start + EDGE_PX / 2);
  return clamp((position - clamp(position, low, high)) / EDGE_PX, -1, 1);
};

/** Scrolls while the finger that `getFinger` gives is near an edge, and calls `onScroll` if it did. */
export const scrollAtEdges = (viewport, {start, getFinger, axes, onScroll}) =>
  everyFrame(elapsedMs => {
    const before = viewport.getView();
    const {x, y} = getFinger();
    const stepPx = EDGE_PX_PER_MS * elapsedMs;
    viewport.scrollBy(
      axes.x * edgePull(x, start.x, before.width) * stepPx,
      axes.y * edgePull(y, start.y, before.height) * stepPx,
    );
    if (viewport.getView() !== before) {
      onScroll();
    }
    return true;
  });
