import {bindActionCreators} from '@reduxjs/toolkit';
import {useMemo} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {
  pause,
  play,
  record,
  seek,
  stop,
  togglePlay,
  toggleRecord,
} from '../services/transport';
import {
  selectIsCountingIn,
  selectIsPlaying,
  selectIsRecording,
} from '../stores/selectors/transport';

const VERBS = {play, pause, stop, togglePlay, seek, record, toggleRecord};

/** The transport's state and its verbs. The verbs never change, and `seek` takes a tick. */
const useTransport = () => {
  const dispatch = useDispatch();
  return {
    playing: useSelector(selectIsPlaying),
    countingIn: useSelector(selectIsCountingIn),
    recording: useSelector(selectIsRecording),
    ...useMemo(() => bindActionCreators(VERBS, dispatch), [dispatch]),
  };
};

export default useTransport;
