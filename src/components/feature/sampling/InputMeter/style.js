import {StyleSheet} from 'react-native';
import {TOUCH_SIZE, colors, radii, spacing} from '../../../../theme';

export default StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  well: {
    flex: 1,
    height: 10,
    borderRadius: 5,
    overflow: 'hidden',
    backgroundColor: colors.screen,
  },
  fill: {flex: 1, transformOrigin: 'left'},
  target: {height: TOUCH_SIZE, justifyContent: 'center'},
  light: {
    minWidth: 68,
    paddingVertical: spacing.xs,
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.screen,
  },
  lit: {backgroundColor: colors.over},
});
