import {useRef} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import styles from './style';

/** Dims what is behind a sheet. `openness` is a shared value from −1 (closed) to 0. */
const Scrim = ({openness, onPress}) => {
  // In a browser, the click of the touch that opened the sheet can land here.
  const wasTouched = useRef(false);
  const dim = useAnimatedStyle(() => ({opacity: 1 + openness.value}));
  return (
    <Animated.View style={[styles.backdrop, dim]}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        delayPressIn={0}
        style={StyleSheet.absoluteFill}
        onPressIn={() => (wasTouched.current = true)}
        onPress={() => wasTouched.current && onPress()}
      />
    </Animated.View>
  );
};

export default Scrim;
