import {StyleSheet} from 'react-native';
import {TOUCH_SIZE, spacing} from '../../../theme';

export default StyleSheet.create({
  field: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
