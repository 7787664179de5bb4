import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../../theme';

export default StyleSheet.create({
  chain: {paddingHorizontal: 0},
  trouble: {flexGrow: 1},
  interface: {
    flex: 1,
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: colors.well,
  },
  footer: {
    gap: spacing.sm,
    marginHorizontal: -spacing.sm,
    marginVertical: -spacing.sm,
  },
  sideBySide: {flexDirection: 'row', justifyContent: 'center'},
  toolsInTitle: {width: '50%', marginRight: spacing.sm},
  fill: {flex: 1},
  keys: {height: 88},
  transport: {width: 370},
});
