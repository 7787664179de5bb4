import {useDeferredValue, useSyncExternalStore} from 'react';
import {standsIn} from '../utils/viewport/drawnArea';

/**
 * The stretch of time to draw: `{fromTick, toTick, pxPerTick, widthPx}`. It changes seldom, and the
 * next is rendered between frames for as long as the last can stand in for it.
 */
const useDrawnSpan = viewport => {
  const span = useSyncExternalStore(viewport.subscribe, viewport.getDrawnSpan);
  const last = useDeferredValue(span);
  return standsIn(last, viewport.getView()) ? last : span;
};

export default useDrawnSpan;
