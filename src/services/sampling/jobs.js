import {selectFolder} from '../../stores/selector';
import {stopAll} from '../../utils/stopAll';
import {watchStore} from '../../utils/watchStore';
import {recordAudioTracks} from '../takes/recordAudioTracks';
import {offerLeftTake} from '../takes/takeOffer';
import {forgetPeaks} from './peaks';
import {reportFailedSounds} from './reportFailedSounds';

export const startSamplingJobs = store => {
  offerLeftTake();
  return stopAll(
    reportFailedSounds(store),
    recordAudioTracks(store),
    watchStore(store, selectFolder, forgetPeaks),
  );
};
