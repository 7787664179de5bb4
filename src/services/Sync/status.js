import {round} from 'lodash-es';
import {counted} from '../../utils/counted';
import {Sync} from '.';

const NO_PEERS = 'Sync: no peers';

/** Gives `{summary, advice}`. The advice, if any, says why there are no peers. */
export const describePeers = ({enabled, peerCount, tempo, isOffline}) => {
  const {whyNoSync} = Sync.capabilities;
  if (whyNoSync) {
    return {summary: NO_PEERS, advice: whyNoSync};
  }
  if (!enabled) {
    return {summary: 'Keep time with other Ableton Link apps'};
  }
  // Apps on this device are peers even with no network.
  if (peerCount > 0) {
    const parts = [
      counted(peerCount, 'peer'),
      tempo && `${round(tempo, 1)} BPM`,
    ];
    return {summary: parts.filter(Boolean).join(' · ')};
  }
  return {
    summary: NO_PEERS,
    advice: isOffline
      ? 'There is no network. Join the same Wi-Fi as your other gear.'
      : null,
  };
};

export const describeHost = host =>
  host
    ? `Connected to ${host.name ?? 'a host app'}`
    : ['Not connected', Sync.capabilities.whyNoRouting]
        .filter(Boolean)
        .join(' · ');
