import {StyleSheet} from 'react-native';
import {TOUCH_SIZE, spacing} from '../../theme';

export default StyleSheet.create({
  desk: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing.xs,
    marginHorizontal: spacing.sm,
    marginVertical: spacing.xs,
  },
  // Clear of the values and the switches.
  hint: {bottom: 2 * TOUCH_SIZE},
});
