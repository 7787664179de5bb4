import {StyleSheet} from 'react-native';
import {colors, fonts, spacing, withAlpha} from '../../../../theme';

export default StyleSheet.create({
  fill: {flex: 1},
  roll: {flex: 1, flexDirection: 'row'},
  surface: {flex: 1, backgroundColor: colors.well},
  box: {
    position: 'absolute',
    borderWidth: 1,
    borderRadius: 3,
    borderColor: colors.selectedText,
    backgroundColor: withAlpha(colors.selectedText, 0.1),
    pointerEvents: 'none',
  },
  keys: {overflow: 'hidden'},
  key: {
    position: 'absolute',
    left: 0,
    right: 3,
    paddingRight: 5,
    justifyContent: 'center',
    borderTopRightRadius: 3,
    borderBottomRightRadius: 3,
    backgroundColor: colors.raised,
    pointerEvents: 'none',
  },
  whiteKey: {backgroundColor: colors.heading},
  pad: {paddingLeft: spacing.sm, backgroundColor: colors.card},
  marked: {fontFamily: fonts.bold},
  keyName: {
    fontFamily: fonts.regular,
    fontSize: 11,
    lineHeight: 14,
    textAlign: 'right',
  },
  padName: {fontFamily: fonts.medium, fontSize: 12, lineHeight: 16},
});
