import {StyleSheet} from 'react-native';
import {colors, radii} from '../../../theme';

export default StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  pill: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: 5,
    bottom: 5,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  value: {minWidth: 36, marginHorizontal: -8, pointerEvents: 'none'},
});
