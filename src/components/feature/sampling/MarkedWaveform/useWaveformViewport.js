import {useEffect} from 'react';
import {useSharedValue} from 'react-native-reanimated';
import useViewport from '../../../../hooks/useViewport';
import {framesPerPeakFor} from '../../../../music/audio/peaks';
import {onAuditionMove} from '../../../../services/sampling/audition';

/** A viewport counts in ticks; here the whole file is this many. */
export const FILE_TICKS = 10000;
const CLOSEST_PX_PER_PEAK = 3;

/** A viewport from the whole file down to its finest peaks, with the audition's `playhead`. */
const useWaveformViewport = ({frames}, width) => {
  const closestPx = (CLOSEST_PX_PER_PEAK * frames) / framesPerPeakFor(frames);
  const viewport = useViewport({
    pxPerTick: width / FILE_TICKS,
    lengthTicks: FILE_TICKS,
    heightPx: 0,
    minPxPerTick: width / FILE_TICKS,
    maxPxPerTick: Math.max(closestPx, width) / FILE_TICKS,
  });

  const playhead = useSharedValue(-1);
  useEffect(
    () => onAuditionMove(frac => playhead.set(frac * FILE_TICKS)),
    [playhead],
  );
  return {viewport, playhead};
};

export default useWaveformViewport;
