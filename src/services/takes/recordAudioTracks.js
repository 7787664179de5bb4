import {
  selectCurrentTrack,
  selectProject,
  selectSettings,
  selectSong,
} from '../../stores/selector';
import {
  selectIsRecording,
  selectSharedTempo,
} from '../../stores/selectors/transport';
import {transportChanged} from '../../stores/slices/transport';
import {stopAll} from '../../utils/stopAll';
import {watchStore} from '../../utils/watchStore';
import {liveEngine} from '../AudioEngine';
import {keepEngineTold} from '../feed/keepEngineTold';
import {notify, notifyFailure} from '../notices';
import {Recorder} from '../Recorder';
import {showGrowingTake} from './growingTake';
import {keepTake} from './keepTake';
import {holdMicrophone} from './microphone';
import {startTake} from './startTake';

const selectMonitors = state => selectSettings(state).monitorInput;

const heardTiming = state => {
  const tempo = selectSharedTempo(state);
  return tempo
    ? {...selectProject(state), tempo, tempoChanges: []}
    : selectProject(state);
};

const routeInput = (trackId, monitored) =>
  liveEngine.send('routeInput', {
    strip: liveEngine.nodes.strip(trackId),
    player: liveEngine.nodes.instrument(trackId),
    monitored,
  });

const tellDenied = () =>
  notify({
    tone: 'error',
    title: 'Kilnbeat may not use the microphone',
    detail: Recorder.capabilities.howToAllow,
    action: Recorder.capabilities.opensSettings
      ? {label: 'Open settings', onPress: Recorder.openSettings}
      : undefined,
  });

/** Records onto a track until the function that it gives is called. */
const recordOnto = (store, trackId) => {
  const timing = heardTiming(store.getState());
  const microphone = holdMicrophone();
  const stops = [
    keepEngineTold(store, selectMonitors, monitored =>
      routeInput(trackId, monitored),
    ),
    () => routeInput(null, false),
  ];
  const isStopped = () => stops.length === 0;

  const capture = async () => {
    const input = await microphone.opened;
    if (!input) {
      tellDenied();
    }
    if (!input || isStopped()) {
      return null;
    }
    const {marks, stop, ended} = startTake(input);
    stops.push(stop, showGrowingTake(trackId));
    const take = await ended;
    return take && {...take, marks};
  };

  capture()
    .finally(() => {
      microphone.release();
      if (!isStopped()) {
        store.dispatch(transportChanged({recording: false}));
      }
    })
    .then(take => take && store.dispatch(keepTake(take, {trackId, timing})))
    .catch(error => notifyFailure('Could not record', error));

  return () => stopAll(...stops.splice(0))();
};

/** While the transport records, the microphone goes onto the audio track that was chosen as it began. */
export const recordAudioTracks = store => {
  let stopRecording;
  const follow = isRecording => {
    const track =
      isRecording &&
      selectSong(store.getState()) &&
      selectCurrentTrack(store.getState());
    stopRecording?.();
    stopRecording =
      track?.type === 'audio' && !track.frozen
        ? recordOnto(store, track.id)
        : null;
  };
  return stopAll(watchStore(store, selectIsRecording, follow), () =>
    follow(false),
  );
};
