import {StyleSheet} from 'react-native';
import {colors, radii} from '../../../../theme';
import {INNER_GLOW} from '../LitCell/style';

export default StyleSheet.create({
  key: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  sharp: {backgroundColor: colors.well},
  root: {
    backgroundColor: colors.selectedFill,
    borderColor: colors.selectedBorder,
  },
  lit: {borderWidth: 0, boxShadow: INNER_GLOW},
});
