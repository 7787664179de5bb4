import {StyleSheet} from 'react-native';
import {TOUCH_SIZE, spacing} from '../../../theme';

export default StyleSheet.create({
  block: {flex: 1, flexDirection: 'row', alignItems: 'center'},
  words: {flexShrink: 1, minHeight: TOUCH_SIZE, justifyContent: 'center'},
  line: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  // The tight letter spacing would otherwise clip the last letter.
  title: {flexShrink: 1, paddingRight: 1},
});
