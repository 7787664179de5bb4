import {StyleSheet} from 'react-native';
import {TOUCH_SIZE, colors, radii, spacing} from '../../../theme';

export default StyleSheet.create({
  target: {minWidth: TOUCH_SIZE, height: TOUCH_SIZE, justifyContent: 'center'},
  pill: {
    height: 34,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  selected: {
    borderColor: colors.selectedBorder,
    backgroundColor: colors.selectedFill,
  },
  label: {maxWidth: 200},
});
