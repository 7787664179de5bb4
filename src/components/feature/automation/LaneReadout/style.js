import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../../theme';

export default StyleSheet.create({
  readout: {
    position: 'absolute',
    top: spacing.xs,
    paddingVertical: 2,
    paddingHorizontal: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.heading,
    color: colors.onAccent,
    pointerEvents: 'none',
  },
  left: {left: spacing.sm},
  right: {right: spacing.md},
});
