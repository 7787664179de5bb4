import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';

export default StyleSheet.create({
  bench: {flex: 1, flexDirection: 'row'},
  list: {flex: 4},
  panel: {flex: 5},
  panelContent: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
});
