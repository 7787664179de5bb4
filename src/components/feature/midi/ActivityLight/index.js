import {useEffect} from 'react';
import {View} from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {onPortActivity} from '../../../../services/Midi/actions';
import styles from './style';

const FADE = {duration: 400, reduceMotion: ReduceMotion.Never};

/** Sits on the corner of its parent, and glows while an input receives. */
const ActivityLight = ({portNumber}) => {
  const glow = useSharedValue(0);
  const lit = useAnimatedStyle(() => ({opacity: glow.value}));

  useEffect(
    () =>
      onPortActivity(portNumber, () => {
        glow.set(1);
        glow.set(withTiming(0, FADE));
      }),
    [glow, portNumber],
  );

  return (
    <View role="img" aria-label="Activity light" style={styles.socket}>
      <Animated.View style={[styles.lamp, lit]} />
    </View>
  );
};

export default ActivityLight;
