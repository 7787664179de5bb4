import {StyleSheet} from 'react-native';
import {colors, spacing} from '../../../../theme';

export default StyleSheet.create({
  pane: {flex: 1, backgroundColor: colors.panel},
  header: {
    paddingTop: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
  },
  name: {maxWidth: 200, marginRight: spacing.xs},
  tools: {flex: 1},
});
