import {StyleSheet} from 'react-native';
import {colors, spacing} from '../../../../theme';

export default StyleSheet.create({
  section: {gap: 0},
  meter: {marginVertical: spacing.sm, backgroundColor: colors.card},
  switches: {marginHorizontal: -spacing.xs},
});
