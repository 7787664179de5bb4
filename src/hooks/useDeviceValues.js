import {mapValues} from 'lodash-es';
import {useEffect, useReducer} from 'react';
import {DEVICES, deviceValues} from '../music/devices';
import {slotParamId} from '../music/params/address';
import {liveValueOf, onLiveValue} from '../services/mixing/liveValues';
import {stopAll} from '../utils/stopAll';

/** Every value of a built-in device by key, as it sounds now, so following its lanes. */
const useDeviceValues = ({id, trackId, componentId, params}) => {
  const [, refresh] = useReducer(count => count + 1, 0);
  useEffect(
    () =>
      stopAll(
        ...DEVICES[componentId].params.map(({key}) =>
          onLiveValue({trackId, paramId: slotParamId(id, key)}, refresh),
        ),
      ),
    [id, trackId, componentId],
  );
  return mapValues(
    deviceValues(componentId, params),
    (value, key) =>
      liveValueOf({trackId, paramId: slotParamId(id, key)}) ?? value,
  );
};

export default useDeviceValues;
