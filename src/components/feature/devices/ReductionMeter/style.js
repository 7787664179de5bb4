import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../../theme';

export default StyleSheet.create({
  meter: {
    width: 80,
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.well,
  },
  well: {
    flex: 1,
    width: 14,
    borderRadius: 4,
    overflow: 'hidden',
    backgroundColor: colors.raised,
  },
  bar: {flex: 1, transformOrigin: 'top', backgroundColor: colors.hot},
  reading: {width: '100%', height: 18, textAlign: 'center'},
});
