import {useSyncExternalStore} from 'react';

/** The rows to draw, as `{top, bottom}` in pixels of the content. It changes seldom. */
const useDrawnBand = viewport =>
  useSyncExternalStore(viewport.subscribe, viewport.getDrawnBand);

export default useDrawnBand;
