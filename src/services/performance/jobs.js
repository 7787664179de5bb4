import {noop} from 'lodash-es';
import {selectHasLeftSong} from '../../stores/selectors/performance';
import {
  selectIsPlaying,
  selectIsRecording,
} from '../../stores/selectors/transport';
import {stopAll} from '../../utils/stopAll';
import {watchStore} from '../../utils/watchStore';
import {backToSong} from '../transport/launching';
import {recordPerformance} from './recorder';

const selectIsPerforming = state =>
  selectIsRecording(state) && selectHasLeftSong(state);

/** A performance is recorded from the first moment that a track is launched until recording ends. */
export const startPerformanceJobs = store => {
  let finish = noop;
  const end = () => {
    const finishNow = finish;
    finish = noop;
    finishNow();
  };
  /** After Stop, Play is meant to play what was recorded, and not the last patterns over it. */
  const endRecording = () => {
    const wasPerforming = finish !== noop;
    end();
    if (wasPerforming && !selectIsPlaying(store.getState())) {
      store.dispatch(backToSong());
    }
  };
  return stopAll(
    watchStore(store, selectIsPerforming, isPerforming => {
      if (isPerforming && finish === noop) {
        finish = recordPerformance(store);
      }
    }),
    watchStore(
      store,
      selectIsRecording,
      isRecording => isRecording || endRecording(),
    ),
    end,
  );
};
