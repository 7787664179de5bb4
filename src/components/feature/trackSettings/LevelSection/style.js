import {StyleSheet} from 'react-native';
import {colors, spacing} from '../../../../theme';

export default StyleSheet.create({
  section: {gap: 0},
  meter: {marginLeft: 80, marginRight: 72, backgroundColor: colors.card},
  switches: {marginHorizontal: -spacing.xs},
});
