import {StyleSheet} from 'react-native';
import {TOUCH_SIZE, colors, spacing} from '../../../../theme';

export default StyleSheet.create({
  editor: {
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.panel,
  },
  grip: {position: 'absolute', top: -TOUCH_SIZE, right: spacing.md},
});
