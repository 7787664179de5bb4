import {StyleSheet} from 'react-native';
import {colors, fonts, radii, spacing} from '../../../theme';

export default StyleSheet.create({
  pill: {
    height: 56,
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: colors.buttonRim,
    backgroundColor: colors.button,
    boxShadow: `inset 0 0 10px 2px ${colors.buttonGlow}`,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
  },
  label: {
    fontFamily: fonts.semiBold,
    fontSize: 18,
    lineHeight: 24,
    color: colors.onAccent,
  },
});
