import {StyleSheet} from 'react-native';
import {colors, fonts, radii, spacing} from '../../../../theme';

export default StyleSheet.create({
  dock: {
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xs,
    flexDirection: 'row',
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.bar,
    borderTopRightRadius: radii.bar,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  rail: {justifyContent: 'center', backgroundColor: colors.card},
  tab: {
    flex: 1,
    minWidth: 60,
    maxHeight: 75,
    marginHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
  },
  disc: {
    width: 38,
    height: 38,
    borderRadius: radii.pill,
    backgroundColor: colors.well,
    alignItems: 'center',
    justifyContent: 'center',
  },
  currentLabel: {fontFamily: fonts.semiBold, color: colors.selectedText},
});
