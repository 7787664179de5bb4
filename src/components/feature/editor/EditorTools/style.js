import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';

export default StyleSheet.create({
  tools: {flexDirection: 'row'},
  fill: {flex: 1},
  capture: {marginLeft: 6, marginRight: spacing.sm},
});
