import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';

export default StyleSheet.create({
  gaps: {gap: 6},
  target: {flex: 1},
  pad: {height: 80, gap: spacing.xs, padding: spacing.sm},
});
