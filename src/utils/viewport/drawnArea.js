/**
 * React draws a little more than is in view, and that drawing is then slid and stretched without it.
 * Each function gives back what is `drawn` for as long as it will do.
 */
import {clamp} from 'lodash-es';

/** Drawn beyond each side, as a share of the window. */
const SPARE_ACROSS = 0.5;
const SPARE_DOWN = 0.25;
const MAX_STRETCH = 1.35;

/** `{fromTick, toTick, pxPerTick, widthPx}` */
export const drawnSpanFor = (
  {x, width, pxPerTick},
  drawn,
  {mayStretch} = {},
) => {
  if (drawn) {
    const stretch = Math.max(
      pxPerTick / drawn.pxPerTick,
      drawn.pxPerTick / pxPerTick,
    );
    const coversView =
      drawn.fromTick <= x / pxPerTick &&
      (x + width) / pxPerTick <= drawn.toTick;
    if (coversView && stretch <= (mayStretch ? MAX_STRETCH : 1)) {
      return drawn;
    }
  }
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
