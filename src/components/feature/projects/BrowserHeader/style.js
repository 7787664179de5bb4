import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';

export default StyleSheet.create({
  header: {
    height: 64,
    marginRight: -10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  name: {flex: 1},
});
