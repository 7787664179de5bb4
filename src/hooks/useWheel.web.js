import {useEffect} from 'react';
import useLatest from './useLatest';

/**
 * Calls `onWheel({deltaX, deltaY, x, y, zooms})` for the wheel over a view, in pixels from its top
 * left. `zooms` is true with Ctrl or ⌘ held, which is also how a trackpad's pinch arrives.
 */
const useWheel = (viewRef, onWheel) => {
  const report = useLatest(onWheel);
  useEffect(() => {
    const view = viewRef.current;
    const listener = event => {
      event.preventDefault();
      const {left, top} = view.getBoundingClientRect();
      const isTurnedSideways = event.shiftKey && event.deltaX === 0;
      report.current({
        deltaX: isTurnedSideways ? event.deltaY : event.deltaX,
        deltaY: isTurnedSideways ? 0 : event.deltaY,
        x: event.clientX - left,
        y: event.clientY - top,
        zooms: event.ctrlKey || event.metaKey,
      });
    };
    view.addEventListener('wheel', listener, {passive: false});
    return () => view.removeEventListener('wheel', listener);
  }, [viewRef, report]);
};

export default useWheel;
