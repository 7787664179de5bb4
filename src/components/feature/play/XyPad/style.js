import {StyleSheet} from 'react-native';
import {TOUCH_SIZE, colors, radii, spacing} from '../../../../theme';

export const PUCK_SIZE = 24;

const centredOnSpot = size => ({
  position: 'absolute',
  left: -size / 2,
  top: -size / 2,
  width: size,
  height: size,
});

const hairline = {
  position: 'absolute',
  backgroundColor: colors.selectedBorder,
  opacity: 0.6,
};

export default StyleSheet.create({
  card: {flex: 1, padding: 0, overflow: 'hidden'},
  field: {pointerEvents: 'box-only'},
  upright: {...hairline, width: 1, height: '100%'},
  level: {...hairline, width: '100%', height: 1},
  spot: {position: 'absolute'},
  halo: centredOnSpot(170),
  puck: {
    ...centredOnSpot(PUCK_SIZE),
    borderRadius: radii.pill,
    backgroundColor: colors.heading,
  },
  axis: {
    position: 'absolute',
    left: 0,
    maxWidth: '72%',
    height: TOUCH_SIZE,
    paddingHorizontal: spacing.sm,
    justifyContent: 'center',
  },
  yName: {top: 0},
  xName: {bottom: 14},
  axisLine: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  axisName: {flexShrink: 1},
  value: {marginLeft: 16, fontVariant: ['tabular-nums']},
});
