import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';

export default StyleSheet.create({
  panel: {flexGrow: 1, gap: spacing.sm},
  sideBySide: {flexDirection: 'row'},
  picture: {flex: 1, minHeight: 96},
  controls: {gap: 6},
  half: {flex: 1.4},
});
