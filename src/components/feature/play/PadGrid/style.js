import {StyleSheet} from 'react-native';
import {colors, fonts, radii, shade} from '../../../../theme';
import {INNER_GLOW} from '../LitCell/style';

export const PAD_INSET = 8;

const tile = {
  borderRadius: radii.card,
  borderWidth: 1,
  borderColor: colors.border,
};

export default StyleSheet.create({
  pad: {
    ...tile,
    paddingHorizontal: PAD_INSET,
    paddingVertical: 7,
    justifyContent: 'space-between',
    overflow: 'hidden',
    backgroundColor: shade(colors.text, 0.08),
  },
  selected: {borderColor: colors.selectedText},
  lit: {borderColor: colors.buttonGlow},
  glow: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.card - 1,
    boxShadow: INNER_GLOW,
  },
  empty: {
    ...tile,
    backgroundColor: colors.panel,
    alignItems: 'center',
    justifyContent: 'center',
  },
  number: {fontFamily: fonts.semiBold},
  name: {fontSize: 12, lineHeight: 16, marginRight: -4},
});
