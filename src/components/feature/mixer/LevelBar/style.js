import {StyleSheet} from 'react-native';
import {colors} from '../../../../theme';
import {MOVES_OFTEN} from '../paintHints';

export default StyleSheet.create({
  well: {
    height: 3,
    borderRadius: 1.5,
    overflow: 'hidden',
    backgroundColor: colors.screen,
  },
  fill: {...MOVES_OFTEN, flex: 1, transformOrigin: 'left'},
});
