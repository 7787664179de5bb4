import {useEffect} from 'react';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {heardPosition, onPosition} from '../services/transport';

/** Each report aims the playhead this far ahead, so it moves evenly between reports. */
const GLIDE_SECONDS = 0.1;
const GLIDE = {
  duration: GLIDE_SECONDS * 1000,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

/** The tick that is being heard, as a shared value. It never causes a render. */
const usePlayheadTick = () => {
  const playheadTick = useSharedValue(0);

  useEffect(() => {
    let glide = null;
    const follow = () => {
      const {playing, countingIn, tick} = heardPosition();
      if (countingIn) {
        return;
      }
      if (!playing || !glide || tick < glide.fromTick || tick > glide.toTick) {
        playheadTick.set(Math.max(tick, 0));
      }
      glide = playing && {
        fromTick: tick,
        toTick: heardPosition(GLIDE_SECONDS).tick,
      };
      if (glide) {
        playheadTick.set(withTiming(glide.toTick, GLIDE));
      }
    };
    follow();
    return onPosition(follow);
  }, [playheadTick]);

  return playheadTick;
};

export default usePlayheadTick;
