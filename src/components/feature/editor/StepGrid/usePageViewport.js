import {noop} from 'lodash-es';
import {useLayoutEffect, useMemo} from 'react';
import useViewport from '../../../../hooks/useViewport';

/** A viewport pinned to one page of steps, so that lanes line up under it. */
const usePageViewport = ({fromTick, pageTicks, width}) => {
  const pxPerTick = Math.max(width, 1) / pageTicks;
  const viewport = useViewport({
    pxPerTick,
    minPxPerTick: pxPerTick,
    maxPxPerTick: pxPerTick,
    lengthTicks: fromTick + pageTicks,
    heightPx: 0,
  });
  useLayoutEffect(
    () => viewport.moveTo({width, x: fromTick * pxPerTick}),
    [viewport, width, fromTick, pxPerTick],
  );
  return useMemo(
    () => ({...viewport, scrollBy: noop, zoomBy: noop}),
    [viewport],
  );
};

export default usePageViewport;
