/**
 * Gives a buffer's memory back now. Left to the collector, streamed audio piles up by tens of
 * megabytes on each thread that it passes through. Safari before 17.4 cannot do this.
 */
export const release = buffer => buffer.transfer?.(0);
