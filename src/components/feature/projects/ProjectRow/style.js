import {StyleSheet} from 'react-native';
import {colors, spacing} from '../../../../theme';

export default StyleSheet.create({
  row: {marginBottom: spacing.sm, paddingVertical: 2},
  latest: {
    backgroundColor: colors.selectedFill,
    borderColor: colors.selectedFill,
  },
  options: {marginRight: -spacing.sm},
});
