import {StyleSheet} from 'react-native';
import {spacing} from '../../theme';

export default StyleSheet.create({
  keys: {flex: 1, marginHorizontal: spacing.md, marginVertical: 6},
});
