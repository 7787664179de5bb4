import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';

export default StyleSheet.create({
  oneLine: {flexDirection: 'row', alignItems: 'center'},
  fill: {flex: 1},
  holding: {
    paddingHorizontal: spacing.md,
    paddingVertical: 3,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  wideHolding: {width: 380},
  arpeggiator: {
    flex: 1,
    paddingVertical: 0,
    paddingRight: spacing.sm,
    flexDirection: 'row',
  },
  words: {flex: 1, justifyContent: 'center'},
});
