import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import Touchable from '../Touchable';
import styles, {THUMB_TRAVEL} from './style';

const Toggle = ({value, onChange, ...props}) => {
  const slide = useAnimatedStyle(() => ({
    transform: [
      {translateX: withTiming(value ? THUMB_TRAVEL : 0, {duration: 120})},
    ],
  }));
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.target}
      {...props}>
      <View style={[styles.track, value && styles.trackOn]}>
        <Animated.View style={[styles.thumb, slide]} />
      </View>
    </Touchable>
  );
};

export default Toggle;
