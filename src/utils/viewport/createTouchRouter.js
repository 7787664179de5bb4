import {noop} from 'lodash-es';
import {coast, scrollAtEdges} from './motion';

export const AXES = {xy: {x: 1, y: 1}, x: {x: 1, y: 0}, y: {x: 0, y: 1}};

/** A scroll that starts this much more along one axis than the other keeps to it. */
const STRAIGHT_RATIO = 2;

/**
 * Decides what the fingers on a timeline mean. One finger belongs to the surface's owner if
 * `onDragStart` takes it, and scrolls otherwise; two always scroll and zoom. Positions come in as
 * pixels of the surface, and reach the owner as the viewport's points.
 */
export const createTouchRouter = (viewport, axes, getHandlers) => {
  let touch = null;
  let isClaimed = false;
  let stopMotion = noop;

  const pointAt = position => ({
    ...viewport.pointAt(position),
    ...(axes.y ? null : {y: position.y}),
  });

  const finishDrag = outcome => {
    const {drag, finger} = touch;
    touch.drag = null;
    stopMotion();
    if (outcome === 'cancel' && drag?.cancel) {
      drag.cancel();
    } else {
      drag?.end?.(pointAt(finger));
    }
  };

  const moveDrag = () => touch.drag.move(pointAt(touch.finger));

  return {
    begin: ({x, y, numberOfPointers}) => {
      stopMotion();
      // On iOS, two fingers can land in one event.
      const kind = numberOfPointers > 1 ? 'pinch' : 'tap';
      touch = {start: {x, y}, finger: {x, y}, axes, drag: null, kind};
      viewport.setHeld(true);
    },

    addFingers: ({changedTouches, numberOfTouches}) => {
      for (const finger of changedTouches) {
        isClaimed = getHandlers().onFingerDown?.(pointAt(finger)) || isClaimed;
      }
      if (touch && numberOfTouches > 1) {
        finishDrag('cancel');
        Object.assign(touch, {kind: 'pinch', axes});
      }
    },

    longPress: () => {
      if (touch?.kind === 'tap' && !isClaimed && getHandlers().onLongPress) {
        touch.kind = 'hold';
        getHandlers().onLongPress(pointAt(touch.start));
      }
    },

    tap: () => {
      if (touch?.kind === 'tap' && !isClaimed) {
        getHandlers().onTap?.(pointAt(touch.start));
      } else if (touch?.kind === 'hold') {
        getHandlers().onLongPressLift?.(pointAt(touch.start));
      }
    },

    startMoving: ({x, y}) => {
      const {kind, start} = touch;
      if (kind === 'pinch' || isClaimed) {
        return;
      }
      const [across, down] = [x - start.x, y - start.y].map(Math.abs);
      const drag = getHandlers().onDragStart?.(pointAt(start), {
        isHeld: kind === 'hold',
        isSideways: across >= down,
      });
      Object.assign(touch, {kind: 'move', finger: {x, y}, drag});
      if (drag) {
        moveDrag();
        stopMotion = scrollAtEdges(viewport, {
          start,
          axes,
          getFinger: () => touch.finger,
          onScroll: moveDrag,
        });
      } else {
        touch.axes = {
          x: down > across * STRAIGHT_RATIO ? 0 : axes.x,
          y: across > down * STRAIGHT_RATIO ? 0 : axes.y,
        };
      }
    },

    move: ({x, y, changeX, changeY}) => {
      touch.finger = {x, y};
      if (touch.drag) {
        moveDrag();
      } else if (!isClaimed) {
        viewport.scrollBy(-changeX * touch.axes.x, -changeY * touch.axes.y);
      }
    },

    stopMoving: ({velocityX, velocityY, canceled}) => {
      if (touch.drag) {
        finishDrag(canceled ? 'cancel' : 'end');
      } else if (touch.kind === 'move' && !canceled) {
        const {x, y} = touch.axes;
        stopMotion = coast(viewport, -velocityX * x, -velocityY * y);
      }
    },

    release: () => {
      // The tap's own recogniser may report after this one.
      touch.kind = isClaimed ? 'claimed' : touch.kind;
      isClaimed = false;
      viewport.setHeld(false);
      getHandlers().onRelease?.();
    },

    tapAt: point =>
      getHandlers().onFingerDown?.(point) || getHandlers().onTap?.(point),

    stop: () => {
      stopMotion();
      isClaimed = false;
      viewport.setHeld(false);
    },
  };
};
