import {StyleSheet} from 'react-native';
import {TOUCH_SIZE, colors, radii} from '../../../theme';

export const THUMB_TRAVEL = 18;

export default StyleSheet.create({
  target: {height: TOUCH_SIZE, justifyContent: 'center'},
  track: {
    width: 46,
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  trackOn: {backgroundColor: colors.button},
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radii.pill,
    backgroundColor: colors.heading,
  },
});
