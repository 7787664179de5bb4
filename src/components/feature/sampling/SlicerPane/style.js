import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';

export default StyleSheet.create({
  fill: {flex: 1},
  stack: {gap: spacing.sm},
  columns: {flexDirection: 'row', gap: spacing.lg, minHeight: 280},
  side: {width: 330},
  picture: {flex: 1.25, minHeight: 120},
  searching: {flex: 1, padding: 0},
  outputs: {marginTop: 'auto'},
});
