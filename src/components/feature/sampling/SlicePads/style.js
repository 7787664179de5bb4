import {StyleSheet} from 'react-native';
import {TOUCH_SIZE, spacing} from '../../../../theme';

export const GAP = spacing.sm;

export default StyleSheet.create({
  scroller: {flex: 1, minHeight: TOUCH_SIZE},
  pads: {flexDirection: 'row', flexWrap: 'wrap', gap: GAP},
  pad: {padding: 0, alignItems: 'center', justifyContent: 'center'},
});
