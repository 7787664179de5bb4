import {useEffect} from 'react';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {useSelector} from 'react-redux';
import {patternTicks} from '../../../../music/song/queries';
import {onPosition} from '../../../../services/transport';
import {selectProject} from '../../../../stores/selector';
import {selectLaunches} from '../../../../stores/selectors/transport';
import styles from './style';

/** How far a launched pattern is through its round. */
const Progress = ({pattern}) => {
  const loopTicks = useSelector(state =>
    patternTicks(pattern, selectProject(state)),
  );
  const startTick = useSelector(
    state => selectLaunches(state)[pattern.trackId]?.startSteadyTick,
  );
  const share = useSharedValue(0);
  useEffect(
    () =>
      onPosition(({playing, steadyTick}) => {
        const ticks = playing ? Math.max(steadyTick - startTick, 0) : 0;
        share.set((ticks % loopTicks) / loopTicks);
      }),
    [share, startTick, loopTicks],
  );
  const reach = useAnimatedStyle(() => ({transform: [{scaleX: share.get()}]}));

  return (
    <View style={styles.progress}>
      <Animated.View style={[styles.progressFill, reach]} />
    </View>
  );
};

export default Progress;
