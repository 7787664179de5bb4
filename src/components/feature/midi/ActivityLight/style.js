import {StyleSheet} from 'react-native';
import {colors, radii} from '../../../../theme';

export default StyleSheet.create({
  socket: {
    position: 'absolute',
    top: -4,
    right: -4,
    width: 15,
    height: 15,
    borderRadius: radii.pill,
    borderWidth: 2.5,
    borderColor: colors.card,
    backgroundColor: colors.outline,
  },
  lamp: {
    flex: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.good,
    boxShadow: `0 0 8px ${colors.good}`,
  },
});
