import {wrapTick} from '../../music/grid';
import {loopEndAfter} from '../../music/recording/landing';
import {selectFolder, selectProject} from '../../stores/selector';
import {
  selectIsPlaying,
  selectIsRecording,
} from '../../stores/selectors/transport';
import {stopAll} from '../../utils/stopAll';
import {watchStore} from '../../utils/watchStore';
import {heardPosition, seek} from '../transport';
import {rememberPlaying} from './capture';
import {startRecording} from './recording';

/** A first take that is cut back to size can leave the playhead outside the loop that it stretched. */
const finishInsideLoop = (store, recording) => {
  const {tick} = heardPosition();
  const wasInside =
    loopEndAfter(tick, selectProject(store.getState())) < Infinity;
  recording.finish();
  const loopEndTick = loopEndAfter(0, selectProject(store.getState()));
  if (wasInside && tick >= loopEndTick && selectIsPlaying(store.getState())) {
    store.dispatch(seek(wrapTick(tick, loopEndTick)));
  }
};

const followRecordButton = store => {
  let recording = null;
  const stopWatching = watchStore(
    store,
    state => selectIsRecording(state) && selectFolder(state),
    (folder, recordedFolder) => {
      const ended = recording;
      ended?.stopListening();
      recording = folder && !ended ? startRecording(store) : null;
      if (ended && recordedFolder === selectFolder(store.getState())) {
        finishInsideLoop(store, ended);
      }
    },
  );
  return stopAll(stopWatching, () => recording?.stopListening());
};

export const startRecordingJobs = store =>
  stopAll(followRecordButton(store), rememberPlaying(store));
