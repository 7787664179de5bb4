import {StyleSheet} from 'react-native';
import {colors, spacing, withAlpha} from '../../../theme';

export default StyleSheet.create({
  // Only the buttons of a floating card take touches, so it never stands between a finger and a pad.
  floating: {
    width: '93%',
    maxWidth: 460,
    paddingVertical: spacing.sm,
    borderColor: colors.outline,
    boxShadow: `0 8px 28px ${withAlpha(colors.black, 0.7)}`,
    pointerEvents: 'box-none',
  },
  line: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  message: {flex: 1, pointerEvents: 'none'},
  dismiss: {marginHorizontal: -spacing.sm},
  tasks: {
    position: 'absolute',
    width: '100%',
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  progress: {marginTop: spacing.sm},
});
