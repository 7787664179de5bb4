import {StyleSheet} from 'react-native';
import {TOUCH_SIZE} from '../../../theme';

export default StyleSheet.create({
  knob: {
    minWidth: TOUCH_SIZE,
    minHeight: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  beside: {flexDirection: 'row', gap: 5},
  words: {maxWidth: '100%', alignItems: 'center'},
  full: {maxWidth: '100%'},
  brief: {fontSize: 10, lineHeight: 12, letterSpacing: -0.3},
  value: {fontVariant: ['tabular-nums']},
  sideValue: {width: 28},
});
