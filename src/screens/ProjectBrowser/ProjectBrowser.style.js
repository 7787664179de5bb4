import {StyleSheet} from 'react-native';
import {spacing} from '../../theme';

export default StyleSheet.create({
  page: {flex: 1, paddingHorizontal: spacing.lg},
  widePage: {
    width: '100%',
    maxWidth: 1000,
    alignSelf: 'center',
    paddingHorizontal: spacing.xl,
    flexDirection: 'row',
    gap: 40,
  },
  lead: {gap: spacing.md, paddingBottom: 14},
  wideLead: {width: 280, paddingTop: spacing.sm},
  list: {flex: 1},
  wideList: {paddingVertical: spacing.xl},
  foot: {paddingTop: spacing.sm, paddingBottom: spacing.lg},
});
