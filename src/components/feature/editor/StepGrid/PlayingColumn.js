import {range} from 'lodash-es';
import {memo} from 'react';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';
import Svg, {Path} from 'react-native-svg';
import {colors, radii, withAlpha} from '../../../../theme';
import {roundedRectPath} from '../../../../utils/svgPath';
import styles, {STEP_INSET} from './style';

const LINE_PX = 1.5;
const INSET = STEP_INSET + LINE_PX / 2;

/** Outlines the steps that are playing. It moves with no render. */
const PlayingColumn = ({
  playhead,
  gridTicks,
  fromStep,
  toStep,
  stepPx,
  rowPx,
  rowCount,
}) => {
  const step = useDerivedValue(() => Math.floor(playhead.get() / gridTicks));
  const position = useAnimatedStyle(() => {
    const isOnPage = step.get() >= fromStep && step.get() < toStep;
    return {
      opacity: isOnPage ? 1 : 0,
      transform: [
        {translateX: isOnPage ? (step.get() - fromStep) * stepPx : 0},
      ],
    };
  });
  const outlines = range(rowCount).map(row =>
    roundedRectPath(
      INSET,
      row * rowPx + INSET,
      stepPx - INSET * 2,
      rowPx - INSET * 2,
      radii.control - 1,
    ),
  );
  return (
    <Animated.View aria-hidden style={[styles.playing, position]}>
      <Svg width={stepPx} height={rowCount * rowPx}>
        <Path
          d={outlines.join('')}
          fill={withAlpha(colors.heading, 0.06)}
          stroke={withAlpha(colors.heading, 0.5)}
          strokeWidth={LINE_PX}
        />
      </Svg>
    </Animated.View>
  );
};

export default memo(PlayingColumn);
