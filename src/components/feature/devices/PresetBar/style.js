import {StyleSheet} from 'react-native';
import {TOUCH_SIZE, spacing} from '../../../../theme';

export default StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  bar: {flex: 1, flexDirection: 'row', padding: 0, marginRight: spacing.xs},
  name: {
    flex: 1,
    height: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  shrinks: {flexShrink: 1},
});
