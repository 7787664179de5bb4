import {lruMemoize} from '@reduxjs/toolkit';
import {parseParamId} from '../../music/params/address';
import {addressKey} from '../../music/params/addressKey';
import {stopAll} from '../../utils/stopAll';
import {AudioEngine, liveEngine} from '../AudioEngine';
import {selectFed} from '../feed/feedLiveEngine';
import {paramTarget} from '../feed/paramTarget';
import {setTrackParam} from '../livePlay';
import {showLiveValue} from '../mixing/liveValues';
import {onParamTouch} from '../mixing/paramTouches';

const placeKey = (node, index) => `${node} ${index}`;

const laneAddressesByPlace = lruMemoize(fed => {
  const addresses = new Map();
  for (const {trackId, target} of Object.values(fed.song.lanes).flat()) {
    const address = {trackId, paramId: target.paramId};
    const {node, index} = paramTarget(liveEngine, fed, address) ?? {};
    addresses.set(placeKey(node, index), address);
  }
  return addresses;
});

/** Makes controls follow their lanes. */
const showLaneValues = store => {
  let shown = new Map();

  const show = ({nodes, indexes, values}) => {
    const before = shown;
    shown = new Map();
    nodes.forEach((node, at) => {
      const key = placeKey(node, indexes[at]);
      const last = before.get(key);
      const address =
        last?.address ??
        laneAddressesByPlace(selectFed(store.getState())).get(key);
      if (address) {
        shown.set(key, {address, value: values[at]});
      }
    });
    before.forEach(
      ({address}, key) => shown.has(key) || showLiveValue(address, null),
    );
    shown.forEach(({address, value}, key) => {
      if (value !== before.get(key)?.value) {
        showLiveValue(address, value);
      }
    });
  };

  const forget = () => {
    laneAddressesByPlace.clearCache();
    show({nodes: []});
  };

  return stopAll(
    liveEngine.onReport('automatedValues', show),
    AudioEngine.on('reset', forget),
    forget,
  );
};

/** A touched control overrides its lanes until it is let go. */
const passOnTouches = store => {
  const held = new Map();
  return onParamTouch(({phase, address, value}) => {
    const key = addressKey(address);
    if (phase === 'begin') {
      held.set(
        key,
        paramTarget(liveEngine, selectFed(store.getState()), address),
      );
    }
    const target = held.get(key);
    if (phase === 'end') {
      held.delete(key);
    }
    if (target && phase !== 'move') {
      liveEngine.send('touchParam', {...target, touched: phase === 'begin'});
    } else if (target && parseParamId(address.paramId).scope === 'midi') {
      // The song stores no value for a controller, so the feed has nothing to send.
      store.dispatch(setTrackParam(address.trackId, address.paramId, value));
    }
  });
};

export const followAutomation = store =>
  stopAll(showLaneValues(store), passOnTouches(store));
