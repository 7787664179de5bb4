import {useEffect} from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {onGainReduction} from '../../../../services/mixing/gainReduction';
import styles from './style';

/** Rides a picture of levels at the level that is coming in. */
const LevelDot = ({slotId, picture: {rangeDb, outputDb}, width, height}) => {
  const place = useSharedValue({x: 0, y: 0});
  useEffect(
    () =>
      onGainReduction(slotId, ({inputDb}) => {
        const shownDb = Math.max(-rangeDb, Math.min(inputDb, 0));
        place.set({x: 1 + shownDb / rangeDb, y: -outputDb(shownDb) / rangeDb});
      }),
    [slotId, rangeDb, outputDb, place],
  );
  const ride = useAnimatedStyle(() => {
    const {x, y} = place.get();
    return {
      opacity: x > 0 ? 1 : 0,
      transform: [{translateX: x * width}, {translateY: y * height}],
    };
  });
  return <Animated.View style={[styles.dot, ride]} />;
};

export default LevelDot;
