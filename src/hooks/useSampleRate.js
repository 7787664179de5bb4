import {useSyncExternalStore} from 'react';
import {liveEngine} from '../services/AudioEngine';

let latestHz = 48000;

const subscribe = listener =>
  liveEngine.onReport('meters', ({sampleRateHz}) => {
    latestHz = sampleRateHz;
    listener();
  });

/** The rate at which the live engine runs, in hertz. */
const useSampleRate = () => useSyncExternalStore(subscribe, () => latestHz);

export default useSampleRate;
