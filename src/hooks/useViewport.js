import {useLayoutEffect, useState} from 'react';
import {useSharedValue} from 'react-native-reanimated';
import {createViewport} from '../utils/viewport/createViewport';

/**
 * A viewport that lasts as long as the component, with `view`: its position as a shared value.
 * `pxPerTick` and `y` are where it starts; the bounds may change at any time.
 */
const useViewport = options => {
  const {lengthTicks, heightPx, minPxPerTick, maxPxPerTick} = options;
  const [plain] = useState(() => createViewport(options));
  const view = useSharedValue(plain.getView());
  const [viewport] = useState(() => ({...plain, view}));

  useLayoutEffect(() => {
    view.set(plain.getView());
    return plain.subscribe(next => view.set(next));
  }, [plain, view]);

  useLayoutEffect(
    () => plain.setBounds({lengthTicks, heightPx, minPxPerTick, maxPxPerTick}),
    [plain, lengthTicks, heightPx, minPxPerTick, maxPxPerTick],
  );

  return viewport;
};

export default useViewport;
