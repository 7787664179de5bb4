/**
 * React draws a little more than is in view, and that drawing is then slid and stretched without it.
 * Each function gives back what is `drawn` for as long as it will do.
 */
import {clamp} from 'lodash-es';

/** Drawn beyond each side, as a share of the window. */
const SPARE_ACROSS = 0.65;
const SPARE_DOWN = 0.25;
/** The next drawing is asked for while this much is still to spare. */
const LEAD_ACROSS = 0.15;
/** How far a pinch stretches a drawing before the next is asked for, and while that is made. */
const PINCH_STRETCH = 1.5;
const MOST_STRETCH = 2;

const serves = (span, {x, width, pxPerTick}, spare, stretch) =>
  span.fromTick <= Math.max(x - width * spare, 0) / pxPerTick &&
  span.toTick >= (x + width * (1 + spare)) / pxPerTick &&
  Math.max(pxPerTick / span.pxPerTick, span.pxPerTick / pxPerTick) <= stretch;

export const standsIn = (span, view) => serves(span, view, 0, MOST_STRETCH);

/** `{fromTick, toTick, pxPerTick, widthPx}` */
export const drawnSpanFor = (view, drawn, {mayStretch} = {}) => {
  if (
    drawn &&
    serves(drawn, view, LEAD_ACROSS, mayStretch ? PINCH_STRETCH : 1)
  ) {
    return drawn;
  }
  const {x, width, pxPerTick} = view;
  const left = Math.max(Math.floor(x - width * SPARE_ACROSS), 0);
  const right = Math.ceil(x + width * (1 + SPARE_ACROSS));
  return {
    fromTick: left / pxPerTick,
    toTick: right / pxPerTick,
    pxPerTick,
    widthPx: right - left,
  };
};

/** `{top, bottom}` */
export const drawnBandFor = ({y, height}, drawn) =>
  drawn && drawn.top <= y && y + height <= drawn.bottom
    ? drawn
    : {
        top: Math.max(Math.floor(y - height * SPARE_DOWN), 0),
        bottom: Math.ceil(y + height * (1 + SPARE_DOWN)),
      };

/** Where a tick is drawn, from the left of a span. */
export const xInSpan = (span, tick) => (tick - span.fromTick) * span.pxPerTick;

/** Enough to hide a rounded corner. */
const OVERHANG_PX = 16;

/** `{left, width}` of a stretch of ticks, cut off a little beyond the span. */
export const boxInSpan = (span, {startTick, endTick}) => {
  const [left, right] = [startTick, endTick].map(tick =>
    clamp(xInSpan(span, tick), -OVERHANG_PX, span.widthPx + OVERHANG_PX),
  );
  return {left, width: right - left};
};
