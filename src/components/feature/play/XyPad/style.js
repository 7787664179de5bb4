import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../../theme';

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
  guide: {backgroundColor: colors.border},
  axis: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    pointerEvents: 'none',
  },
  yName: {top: 6},
  xName: {top: 22},
  choose: {position: 'absolute', left: -4, bottom: 12},
  axisName: {flexShrink: 1},
  value: {flexShrink: 0, fontVariant: ['tabular-nums']},
});
