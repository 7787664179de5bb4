import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../theme';

export default StyleSheet.create({
  items: {marginHorizontal: -spacing.sm},
  item: {
    minHeight: 48,
    paddingVertical: 6,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  checked: {backgroundColor: colors.selectedFill},
  words: {flex: 1},
});
