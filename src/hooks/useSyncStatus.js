import {useNetInfoInstance} from '@react-native-community/netinfo';
import {useDispatch, useSelector} from 'react-redux';
import {Sync} from '../services/Sync';
import {describeHost, describePeers} from '../services/Sync/status';
import {selectSettings} from '../stores/selector';
import {settingsChanged} from '../stores/slices/settings';

/** Left to itself, NetInfo calls a server to see whether the internet is there. */
const NO_PROBE = {reachabilityShouldRun: () => false};

/** Tempo sync's switch, and how sync and inter-app routing stand, in words. */
const useSyncStatus = () => {
  const dispatch = useDispatch();
  const canSync = !Sync.capabilities.whyNoSync;
  const enabled =
    useSelector(state => selectSettings(state).syncEnabled) && canSync;
  const session = useSelector(state => state.sync);
  const {isConnected} = useNetInfoInstance(false, NO_PROBE).netInfo;
  return {
    canSync,
    enabled,
    setEnabled: on => dispatch(settingsChanged({syncEnabled: on})),
    peers: describePeers({
      ...session,
      enabled,
      isOffline: isConnected === false,
    }),
    host: describeHost(session.host),
  };
};

export default useSyncStatus;
