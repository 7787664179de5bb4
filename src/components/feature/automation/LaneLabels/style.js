import {StyleSheet} from 'react-native';
import {colors, spacing} from '../../../../theme';

export default StyleSheet.create({
  words: {
    position: 'absolute',
    inset: 0,
    paddingHorizontal: spacing.sm,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  advice: {
    alignSelf: 'center',
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.well,
  },
});
