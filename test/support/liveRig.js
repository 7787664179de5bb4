import {feedLiveEngine} from '../../src/services/feed/feedLiveEngine';
import {createStore} from '../../src/stores/createStore';
import {selectSong} from '../../src/stores/selector';
import {songOpened} from '../../src/stores/slices/song';
import {stopAll} from '../../src/utils/stopAll';
import {renderLive, restartDevice} from '../standIns/AudioEngine';

let stopJobs = () => {};
afterEach(() => stopJobs());

/** The app without its screens: a store with an open song, feeding a fresh live engine. */
export const openLiveRig = (
  song,
  {folder = 'project', sampleRateHz, jobs = []} = {},
) => {
  stopJobs();
  restartDevice(sampleRateHz);
  const store = createStore();
  stopJobs = stopAll(...[feedLiveEngine, ...jobs].map(start => start(store)));
  store.dispatch(songOpened({song, folder}));
  return {
    store,
    dispatch: store.dispatch,
    song: () => selectSong(store.getState()),
    render: renderLive,
  };
};
