import {StyleSheet} from 'react-native';
import {TOUCH_SIZE, colors, radii} from '../../../../theme';

export default StyleSheet.create({
  pair: {flexDirection: 'row'},
  half: {flex: 1},
  target: {
    height: TOUCH_SIZE,
    paddingVertical: 6,
    paddingHorizontal: 4,
  },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.raised,
  },
  implied: {borderWidth: 1, borderStyle: 'dashed'},
});
