import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';

export default StyleSheet.create({
  header: {
    minHeight: 56,
    paddingHorizontal: 6,
    flexDirection: 'row',
    alignItems: 'center',
  },
  tabletHeader: {minHeight: 76},
  transport: {width: 360, height: 50, marginHorizontal: spacing.sm},
  tabletTransport: {width: 390, height: 52, marginHorizontal: spacing.sm},
  actions: {flexDirection: 'row', justifyContent: 'flex-end'},
  tabletActions: {flex: 1, minWidth: 176},
});
