import {StyleSheet} from 'react-native';
import {TOUCH_SIZE, colors, spacing} from '../../../../theme';

export default StyleSheet.create({
  tabs: {flexGrow: 0, flexShrink: 0},
  line: {flexGrow: 1},
  tab: {
    flexGrow: 1,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderBottomWidth: 2,
    borderColor: colors.border,
  },
});
