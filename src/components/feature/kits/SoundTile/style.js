import {StyleSheet} from 'react-native';
import {TOUCH_SIZE, radii} from '../../../../theme';

export default StyleSheet.create({
  tile: {
    width: 92,
    height: TOUCH_SIZE,
    borderRadius: radii.control,
    flexDirection: 'row',
    alignItems: 'center',
  },
  mark: {width: 28, alignItems: 'center'},
});
