import {View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import useStripLevel from '../../../../hooks/useStripLevel';
import styles from './style';

/** A thin flat meter of a strip's louder side. */
const LevelBar = ({stripId, color, style}) => {
  const level = useStripLevel(stripId);
  const reach = useAnimatedStyle(() => {
    const {left, right} = level.get();
    return {transform: [{scaleX: Math.max(left, right)}]};
  });
  return (
    <View style={[styles.well, style]}>
      <Animated.View style={[styles.fill, {backgroundColor: color}, reach]} />
    </View>
  );
};

export default LevelBar;
