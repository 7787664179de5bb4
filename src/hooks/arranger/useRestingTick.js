import {debounce} from 'lodash-es';
import {useEffect, useState} from 'react';

const REST_MS = 120;

/** The tick at the view's left edge, as of the last time that the view stood still. */
const useRestingTick = viewport => {
  const [tick, setTick] = useState(0);
  useEffect(() => {
    const rest = debounce(({x, pxPerTick}) => setTick(x / pxPerTick), REST_MS);
    return viewport.subscribe(rest);
  }, [viewport]);
  return tick;
};

export default useRestingTick;
