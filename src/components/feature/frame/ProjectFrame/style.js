import {StyleSheet} from 'react-native';
import {colors, spacing} from '../../../../theme';

export default StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.screen},
  wide: {flexDirection: 'row-reverse'},
  fill: {flex: 1},
  transport: {marginHorizontal: spacing.sm, marginVertical: 6},
});
