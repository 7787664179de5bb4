import {memo, useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import useStripLevel from '../../../../hooks/useStripLevel';
import {meterShare} from '../../../../music/mixing/meterBallistics';
import {colors} from '../../../../theme';
import styles, {BAR_GAP, BAR_WIDTH} from './style';

const {over: LIT, screen: UNLIT} = colors;

/** Slides up by a share of the meter's height, so that a change costs no layout. */
const Riser = ({level, reading, style}) => {
  const rise = useAnimatedStyle(() => ({
    transform: [{translateY: `${-100 * level.get()[reading]}%`}],
  }));
  return <Animated.View style={[styles.riser, style, rise]} />;
};

/** A strip's stereo meter, with held peaks and a clip light. It is as tall as its row. */
const LevelMeter = ({stripId}) => {
  const gradientId = useId();
  const level = useStripLevel(stripId);
  const light = useAnimatedStyle(() => ({
    backgroundColor: level.get().clipped ? LIT : UNLIT,
  }));
  return (
    <View style={styles.meter}>
      <Animated.View style={[styles.light, light]} />
      <View style={styles.bars}>
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="1" x2="0" y2="0">
              <Stop offset={meterShare(-18)} stopColor={colors.good} />
              <Stop offset={meterShare(-7)} stopColor={colors.hot} />
              <Stop offset={meterShare(-2)} stopColor={colors.hot} />
              <Stop offset={1} stopColor={colors.over} />
            </LinearGradient>
          </Defs>
          {[0, BAR_WIDTH + BAR_GAP].map(x => (
            <Rect
              key={x}
              x={x}
              width={BAR_WIDTH}
              height="100%"
              fill={`url(#${gradientId})`}
            />
          ))}
        </Svg>
        <Riser level={level} reading="left" style={styles.shutter} />
        <Riser
          level={level}
          reading="right"
          style={[styles.shutter, styles.right]}
        />
        <Riser level={level} reading="leftHold" style={styles.hold} />
        <Riser
          level={level}
          reading="rightHold"
          style={[styles.hold, styles.right]}
        />
      </View>
    </View>
  );
};

export default memo(LevelMeter);
