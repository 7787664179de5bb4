import {useLayoutEffect, useRef} from 'react';

/** A ref to the value of the last render, for listeners that are added once. */
const useLatest = value => {
  const latest = useRef(value);
  useLayoutEffect(() => {
    latest.current = value;
  });
  return latest;
};

export default useLatest;
