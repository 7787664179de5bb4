import {StyleSheet} from 'react-native';
import {colors, radii, shade, spacing} from '../../../theme';

export default StyleSheet.create({
  button: {
    minHeight: 48,
    paddingHorizontal: spacing.xl,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  plain: {backgroundColor: colors.card},
  danger: {
    backgroundColor: shade(colors.over, 0.14),
    borderColor: shade(colors.over, 0.6),
  },
  dashed: {minHeight: 52, borderRadius: radii.card, borderStyle: 'dashed'},
});
