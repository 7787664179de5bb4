import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';

export default StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.sm,
    marginBottom: 6,
    paddingVertical: 0,
    paddingLeft: spacing.md,
    paddingRight: 6,
  },
  words: {flex: 1},
});
