import {useCallback, useSyncExternalStore} from 'react';
import {knownPeaks, loadPeaks} from '../services/sampling/peaks';

/**
 * An audio file's waveform: `{status: 'loading'}`, `{status: 'ready', frames, sampleRateHz, levels}`
 * or `{status: 'failed', fault, message}`. With no path it stays loading.
 */
const usePeaks = path => {
  const subscribe = useCallback(
    onLoaded => {
      let isWanted = true;
      if (path) {
        loadPeaks(path).then(() => isWanted && onLoaded());
      }
      return () => (isWanted = false);
    },
    [path],
  );
  return useSyncExternalStore(subscribe, () => knownPeaks(path));
};

export default usePeaks;
