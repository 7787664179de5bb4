import {StyleSheet} from 'react-native';
import {TOUCH_SIZE, colors, radii, spacing} from '../../../../theme';

export default StyleSheet.create({
  title: {paddingTop: spacing.md, paddingBottom: spacing.sm},
  row: {
    minHeight: TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  chosen: {
    borderColor: colors.selectedBorder,
    backgroundColor: colors.selectedFill,
  },
  name: {flex: 1},
});
