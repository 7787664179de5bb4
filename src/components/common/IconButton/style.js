import {StyleSheet} from 'react-native';
import {TOUCH_SIZE, colors, radii} from '../../../theme';

export default StyleSheet.create({
  button: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    borderRadius: radii.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selected: {backgroundColor: colors.selectedFill},
});
