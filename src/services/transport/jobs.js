import {createSelector} from '@reduxjs/toolkit';
import {isMatch} from 'lodash-es';
import {selectFolder, selectSettings} from '../../stores/selector';
import {
  selectIsLoopSuspended,
  selectIsRecording,
} from '../../stores/selectors/transport';
import {transportChanged} from '../../stores/slices/transport';
import {stopAll} from '../../utils/stopAll';
import {watchStore} from '../../utils/watchStore';
import {AudioEngine, liveEngine} from '../AudioEngine';
import {keepEngineTold} from '../feed/keepEngineTold';
import {watchCurrentTrack} from '../livePlay/reports';
import {followAutomation} from './automation';
import {followLaunches} from './launching';
import {
  commandTransport,
  followPositionReports,
  heardPosition,
} from './position';
import {pause} from '.';

const selectMetronome = createSelector(
  [
    state => selectSettings(state).metronomeOn,
    state => selectSettings(state).metronomeDb,
  ],
  (on, levelDb) => ({on, levelDb}),
);

export const startTransportJobs = store => {
  const restAt = tick => {
    store.dispatch(pause());
    commandTransport(() => liveEngine.send('seek', {tick}), {tick});
  };

  // A launch or a host app can start and stop the song too, so the core has the last word.
  const adopt = ({playing, countingIn, followsOutside, tempo}) => {
    const heard = {
      playing,
      countingIn,
      sharedTempo: followsOutside ? tempo : null,
    };
    if (!isMatch(store.getState().transport, heard)) {
      store.dispatch(transportChanged(heard));
    }
  };

  restAt(0);
  return stopAll(
    followPositionReports(adopt),
    followAutomation(store),
    followLaunches(store),
    watchCurrentTrack(store),
    watchStore(store, selectFolder, () => restAt(0)),
    AudioEngine.on('reset', () => restAt(Math.max(heardPosition().tick, 0))),
    AudioEngine.on('interrupted', () => store.dispatch(pause())),
    keepEngineTold(store, selectMetronome, metronome =>
      liveEngine.send('setMetronome', metronome),
    ),
    keepEngineTold(store, selectIsRecording, on =>
      liveEngine.send('setRecording', {on}),
    ),
    keepEngineTold(store, selectIsLoopSuspended, suspended =>
      liveEngine.send('suspendLoop', {suspended}),
    ),
  );
};
