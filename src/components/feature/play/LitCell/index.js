import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import {triggerPad} from '../../../../services/livePlay';
import Touchable from '../../../common/Touchable';
import styles, {placeOf} from './style';

const AFTERGLOW = {duration: 140};

/**
 * One pad or key, which shows `lit` over its children while it sounds. Fingers go through it to the
 * surface; it is a button for screen readers and keyboards.
 */
const LitCell = ({
  cell,
  trackId,
  litPitches,
  lit,
  litStyle,
  style,
  onActivate,
  children,
  ...button
}) => {
  const {pitch} = cell;
  const isLit = useDerivedValue(() => litPitches.value.includes(pitch));
  const glow = useAnimatedStyle(() => ({
    opacity: isLit.value ? 1 : withTiming(0, AFTERGLOW),
  }));
  return (
    <View style={[placeOf(cell), styles.cell]}>
      <Touchable
        style={[StyleSheet.absoluteFill, style]}
        onPress={() => {
          triggerPad(trackId, pitch);
          onActivate?.(pitch);
        }}
        {...button}>
        {children}
      </Touchable>
      <Animated.View
        aria-hidden
        style={[StyleSheet.absoluteFill, style, litStyle, glow]}>
        {lit}
      </Animated.View>
    </View>
  );
};

export default LitCell;
