import {StyleSheet} from 'react-native';
import {spacing} from '../../theme';

export default StyleSheet.create({
  content: {gap: 6, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg},
  twoColumns: {flexDirection: 'row', gap: spacing.xl, paddingTop: spacing.xs},
  column: {gap: 6},
  half: {flex: 1},
});
