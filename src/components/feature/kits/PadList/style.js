import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';

export default StyleSheet.create({
  list: {paddingHorizontal: spacing.md, paddingVertical: spacing.xs},
  grip: {paddingHorizontal: 13, paddingVertical: 20},
});
