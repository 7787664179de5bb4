import {useSyncExternalStore} from 'react';

/** The stretch of time to draw: `{fromTick, toTick, pxPerTick, widthPx}`. It changes seldom. */
const useDrawnSpan = viewport =>
  useSyncExternalStore(viewport.subscribe, viewport.getDrawnSpan);

export default useDrawnSpan;
