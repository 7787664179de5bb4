import {StyleSheet} from 'react-native';
import {colors} from '../../../../theme';

export default StyleSheet.create({
  well: {
    height: 3,
    borderRadius: 1.5,
    overflow: 'hidden',
    backgroundColor: colors.screen,
  },
  fill: {willChange: 'transform', flex: 1, transformOrigin: 'left'},
});
