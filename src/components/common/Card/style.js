import {StyleSheet} from 'react-native';
import {colors, radii, shade, spacing} from '../../../theme';

export default StyleSheet.create({
  plain: {
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: {
    backgroundColor: colors.selectedFill,
    borderColor: colors.selectedBorder,
  },
  warning: {borderStyle: 'dashed', borderColor: shade(colors.hot, 0.6)},
});
