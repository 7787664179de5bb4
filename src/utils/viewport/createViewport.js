import EventEmitter from 'eventemitter3';
import {clamp, isEqual} from 'lodash-es';
import {listen} from '../listen';
import {drawnBandFor, drawnSpanFor} from './drawnArea';

/** Where the playhead lands when the view turns a page, as a share of the width. */
const PAGE_LEAD = 0.05;

/**
 * A window onto a timeline, with time across and pixels down. `x` and `y` are how far it has
 * scrolled, in pixels. It lives outside React, and tells its listeners of every move.
 *
 * Its bounds are `{lengthTicks, heightPx, minPxPerTick, maxPxPerTick}`.
 */
export const createViewport = ({pxPerTick, y = 0, ...firstBounds}) => {
  const emitter = new EventEmitter();
  let bounds = firstBounds;
  let view = {x: 0, y, pxPerTick, width: 0, height: 0};
  let span = drawnSpanFor(view);
  let band = drawnBandFor(view);
  let isHeld = false;

  const limitZoom = zoom =>
    clamp(zoom, bounds.minPxPerTick, bounds.maxPxPerTick);

  const moveTo = changes => {
    const next = {...view, ...changes};
    next.pxPerTick = limitZoom(next.pxPerTick);
    const maxX = bounds.lengthTicks * next.pxPerTick - next.width;
    next.x = clamp(next.x, 0, Math.max(maxX, 0));
    next.y = clamp(next.y, 0, Math.max(bounds.heightPx - next.height, 0));
    const nextSpan = drawnSpanFor(next, span, {mayStretch: isHeld});
    if (!isEqual(next, view) || nextSpan !== span) {
      view = next;
      span = nextSpan;
      band = drawnBandFor(view, band);
      emitter.emit('move', view);
    }
  };

  return {
    /** `{x, y, pxPerTick, width, height}` */
    getView: () => view,
    getDrawnSpan: () => span,
    getDrawnBand: () => band,
    subscribe: listener => listen(emitter, 'move', listener),

    /** Takes any of the view's fields, and keeps within bounds. */
    moveTo,
    setBounds: next => {
      bounds = next;
      moveTo({});
    },

    /** Under a finger, a small zoom only stretches what is drawn, and nothing is revealed. */
    setHeld: held => {
      isHeld = held;
      moveTo({});
    },

    /** What lies under a point of the window, and the scale to judge distances there by. */
    pointAt: ({x, y: windowY}) => ({
      tick: (view.x + x) / view.pxPerTick,
      y: view.y + windowY,
      pxPerTick: view.pxPerTick,
    }),

    scrollBy: (deltaX, deltaY) =>
      moveTo({x: view.x + deltaX, y: view.y + deltaY}),

    /** The tick under `focalX` stays there. */
    zoomBy: (factor, focalX = view.width / 2) => {
      const zoom = limitZoom(view.pxPerTick * factor);
      const x = ((view.x + focalX) * zoom) / view.pxPerTick - focalX;
      moveTo({pxPerTick: zoom, x});
    },

    fit: (fromTick, toTick) => {
      const zoom = limitZoom(view.width / (toTick - fromTick));
      moveTo({pxPerTick: zoom, x: fromTick * zoom});
    },

    /** Turns the page to a tick, unless it is in view already. */
    revealTick: tick => {
      const x = tick * view.pxPerTick;
      if (!isHeld && (x < view.x || x >= view.x + view.width)) {
        moveTo({x: x - view.width * PAGE_LEAD});
      }
    },

    /** Scrolls as little as will show a row. */
    revealRow: (top, bottom) => {
      if (!isHeld) {
        moveTo({y: Math.min(Math.max(view.y, bottom - view.height), top)});
      }
    },
  };
};
