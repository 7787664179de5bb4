import {stopIfCancelled} from '../tasks';

/** A task whose progress, from 0 to 1, fills the stretch of another's between two shares. */
export const partOfTask = ({signal, onProgress}, from, to, partTitle) => ({
  signal,
  onProgress: (share, title = partTitle) =>
    onProgress?.(from + (to - from) * share, title),
});

export function* untilCancelled(pieces, signal) {
  for (const piece of pieces) {
    stopIfCancelled(signal);
    yield piece;
  }
}
