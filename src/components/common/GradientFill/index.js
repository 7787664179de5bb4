import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {
  Defs,
  LinearGradient,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import styles from './style';

/**
 * Fills its parent, behind its later siblings. `stops` are `[offset, color, opacity]`; the other
 * props are those of an SVG gradient.
 */
const GradientFill = ({stops, radial, radius, style, ...geometry}) => {
  const id = useId();
  const Gradient = radial ? RadialGradient : LinearGradient;
  return (
    <View
      aria-hidden
      style={[
        StyleSheet.absoluteFill,
        styles.fill,
        {borderRadius: radius},
        style,
      ]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 1 1"
        preserveAspectRatio="none">
        <Defs>
          <Gradient id={id} gradientUnits="userSpaceOnUse" {...geometry}>
            {stops.map(([offset, color, opacity = 1]) => (
              <Stop
                key={offset}
                offset={offset}
                stopColor={color}
                stopOpacity={opacity}
              />
            ))}
          </Gradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
};

export default GradientFill;
