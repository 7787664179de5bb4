import {StyleSheet} from 'react-native';
import {TOUCH_SIZE} from '../../../../theme';

export default StyleSheet.create({
  handle: {marginLeft: -6, marginRight: -12},
  grip: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
