import {View} from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import styles from './style';

/**
 * A line at `tick`, a shared value that hides it when negative. It fills its parent, less what
 * `style` takes off to line its left edge up with the viewport's.
 *
 * With `follows`, the view turns the page when the line runs out of it. Once the user has scrolled
 * away from the line, the view stays put until the line comes by again.
 */
const Playhead = ({viewport: {view, revealTick}, tick, follows, style}) => {
  useAnimatedReaction(
    () => tick.get(),
    (now, before) => {
      const {x, width, pxPerTick} = view.get();
      const isInView = at => at * pxPerTick >= x && at * pxPerTick < x + width;
      if (follows && now >= 0 && isInView(before ?? now) && !isInView(now)) {
        scheduleOnRN(revealTick, now);
      }
    },
  );

  const position = useAnimatedStyle(() => {
    const {x, pxPerTick} = view.get();
    return {
      opacity: tick.get() < 0 ? 0 : 1,
      transform: [{translateX: tick.get() * pxPerTick - x}],
    };
  });

  return (
    <View style={[styles.track, style]}>
      <Animated.View style={[styles.line, position]} />
    </View>
  );
};

export default Playhead;
