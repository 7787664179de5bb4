import {StyleSheet} from 'react-native';
import {TOUCH_SIZE, fonts, spacing} from '../../../../theme';

export default StyleSheet.create({
  fill: {flex: 1},
  row: {flexDirection: 'row'},
  lane: {marginBottom: spacing.xs},
  tabs: {flexShrink: 1},
  tabRow: {paddingLeft: spacing.xs, paddingRight: 0, columnGap: 0},
  tab: {
    minWidth: TOUCH_SIZE,
    height: TOUCH_SIZE,
    paddingHorizontal: 9,
    justifyContent: 'center',
  },
  tabName: {maxWidth: 160},
  closed: {fontFamily: fonts.regular},
  side: {justifyContent: 'center'},
  rowName: {paddingLeft: spacing.md},
});
