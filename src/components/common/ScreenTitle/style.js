import {StyleSheet} from 'react-native';
import {TOUCH_SIZE, spacing} from '../../../theme';

/** The row that a title stands in. */
export const HEADER_BAR = {
  minHeight: 56,
  paddingHorizontal: 6,
  flexDirection: 'row',
  alignItems: 'center',
};

export default StyleSheet.create({
  block: {flex: 1, flexDirection: 'row', alignItems: 'center'},
  words: {flexShrink: 1, minHeight: TOUCH_SIZE, justifyContent: 'center'},
  line: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  // The tight letter spacing would otherwise clip the last letter.
  title: {flexShrink: 1, paddingRight: 1},
});
