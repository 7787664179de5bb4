import {StyleSheet} from 'react-native';
import {TOUCH_SIZE} from '../../../../theme';

const BORDERS = 2;

/** Two buttons wide. */
export const STRIP_WIDTH = 2 * TOUCH_SIZE + BORDERS;
/** The name, the pan knob and the switches. */
export const FRAME_HEIGHT = 3 * TOUCH_SIZE + BORDERS;

export default StyleSheet.create({
  strip: {width: STRIP_WIDTH, padding: 0},
  head: {height: TOUCH_SIZE, padding: 6},
  plate: {
    flex: 1,
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
  },
  name: {fontSize: 12, lineHeight: 15, maxWidth: '100%'},
});
