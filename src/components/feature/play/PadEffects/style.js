import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';

export default StyleSheet.create({
  card: {
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'space-around',
  },
  square: {flex: 1, paddingVertical: 2},
  half: {width: '50%', alignItems: 'center'},
  quarter: {width: '25%', alignItems: 'center'},
});
