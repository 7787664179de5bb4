import {StyleSheet} from 'react-native';
import {TOUCH_SIZE, spacing} from '../../../theme';

export default StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  track: {flex: 1},
  slider: {height: TOUCH_SIZE},
  value: {
    width: 68,
    height: TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
