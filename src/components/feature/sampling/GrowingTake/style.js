import {StyleSheet} from 'react-native';
import {colors, radii, shade} from '../../../../theme';

export default StyleSheet.create({
  take: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: shade(colors.over, 0.28),
    pointerEvents: 'none',
  },
});
