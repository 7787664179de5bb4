import {StyleSheet} from 'react-native';
import {colors, radii} from '../../../../theme';

export const WHEEL_HEIGHT = 48;

export default StyleSheet.create({
  wheel: {
    flex: 1,
    height: WHEEL_HEIGHT,
    borderRadius: radii.card,
    backgroundColor: colors.well,
    overflow: 'hidden',
  },
  needle: {
    position: 'absolute',
    top: 6,
    bottom: 6,
    left: '50%',
    width: 4,
    marginLeft: -2,
    borderRadius: 2,
    backgroundColor: colors.accent,
  },
});
