import {useEffect} from 'react';
import {View} from 'react-native';
import Animated, {
  useAnimatedProps,
  useSharedValue,
} from 'react-native-reanimated';
import Svg, {Path} from 'react-native-svg';
import useSize from '../../../../hooks/useSize';
import {onInputPeak} from '../../../../services/takes/microphone';
import {BAR_STROKE, barCount, barsPath} from '../Waveform/barsPath';
import styles from './style';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** The last few seconds from the microphone, running from right to left. */
const LiveWaveform = ({color}) => {
  const [{width, height}, onLayout] = useSize();
  const bars = useSharedValue('');
  const animatedProps = useAnimatedProps(() => ({d: bars.get()}));

  useEffect(() => {
    const columns = Array(barCount(width)).fill(0);
    const add = peak => {
      // A raw microphone is quiet, and would hardly show on a straight scale.
      columns.push(Math.sqrt(peak));
      columns.shift();
      bars.set(barsPath(columns, {width, height}));
    };
    add(0);
    return onInputPeak(add);
  }, [bars, width, height]);

  return (
    <View
      role="img"
      aria-label="Live waveform"
      style={styles.box}
      onLayout={onLayout}>
      <Svg width={width} height={height} style={styles.drawing}>
        <AnimatedPath
          animatedProps={animatedProps}
          stroke={color}
          {...BAR_STROKE}
        />
      </Svg>
    </View>
  );
};

export default LiveWaveform;
