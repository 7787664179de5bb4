import {stopAll} from '../../utils/stopAll';
import {watchStore} from '../../utils/watchStore';
import {AudioEngine} from '../AudioEngine';

/**
 * For what the live engine must know that is no part of the song, such as the metronome's level.
 * Calls `tell(value)` now, at each change, and whenever the engine is made anew.
 */
export const keepEngineTold = (store, select, tell) => {
  const tellLatest = () => tell(select(store.getState()));
  tellLatest();
  return stopAll(
    watchStore(store, select, tellLatest),
    AudioEngine.on('reset', tellLatest),
  );
};
