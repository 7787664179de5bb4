import {StyleSheet} from 'react-native';
import {colors, radii} from '../../../theme';

export const CAP_WIDTH = 40;
export const CAP_HEIGHT = 26;
export const CAPTION_HEIGHT = 26;

export default StyleSheet.create({
  body: {flexDirection: 'row', justifyContent: 'center', gap: 5},
  cap: {
    position: 'absolute',
    width: CAP_WIDTH,
    height: CAP_HEIGHT,
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  capLine: {height: 2, backgroundColor: colors.screen},
  caption: {
    height: CAPTION_HEIGHT,
    paddingTop: 8,
  },
});
