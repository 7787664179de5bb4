import {StyleSheet} from 'react-native';
import {spacing} from '../../../theme';

export default StyleSheet.create({
  scroller: {flexGrow: 0, flexShrink: 0, maxWidth: '100%'},
  chips: {flexDirection: 'row', alignItems: 'center', columnGap: 6},
  line: {paddingHorizontal: spacing.md},
  wrapped: {flexWrap: 'wrap'},
});
