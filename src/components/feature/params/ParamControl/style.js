import {StyleSheet} from 'react-native';
import {colors} from '../../../../theme';

export default StyleSheet.create({
  automated: {
    position: 'absolute',
    top: 0,
    left: 2,
    width: 6,
    height: 6,
    borderRadius: 3,
    backgroundColor: colors.coral,
    pointerEvents: 'none',
  },
});
