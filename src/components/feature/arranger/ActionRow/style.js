import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';

export default StyleSheet.create({
  // Five chips just fit the narrowest phone.
  row: {paddingHorizontal: 7, columnGap: spacing.xs},
});
