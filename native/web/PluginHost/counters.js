/**
 * Each unit has counters in shared memory, which the page can read even while the audio thread hangs.
 * The first is odd while the unit is rendering. After it comes, for each parameter, how many
 * values the engine has sent it.
 */
export const RENDER_COUNTER = 0;
export const paramCounter = index => 1 + index;

export const createCounters = paramCount =>
  new Int32Array(
    new SharedArrayBuffer(
      paramCounter(paramCount) * Int32Array.BYTES_PER_ELEMENT,
    ),
  );
