import {useEffect} from 'react';
import {AudioEngine} from '../../services/AudioEngine';

/**
 * Keeps a track's live setting, such as its arpeggiator, at `value` through `set(trackId, value)`.
 * Null is off, which it also becomes when the screen goes, so that nothing latched or sustained is left sounding.
 */
const useWhileShown = (set, trackId, value) => {
  const isOn = value !== null;
  useEffect(() => {
    if (isOn) {
      const tell = () => set(trackId, value);
      tell();
      return AudioEngine.on('reset', tell);
    }
  }, [set, trackId, isOn, value]);
  useEffect(() => {
    if (isOn) {
      return () => set(trackId, null);
    }
  }, [set, trackId, isOn]);
};

export default useWhileShown;
