import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';

export default StyleSheet.create({
  method: {gap: spacing.xs},
  chips: {flexDirection: 'row', gap: 6},
  card: {paddingVertical: spacing.xs},
});
