import {StyleSheet} from 'react-native';
import {colors} from '../../../../theme';

export default StyleSheet.create({
  track: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  line: {
    flex: 1,
    width: 2,
    backgroundColor: colors.heading,
    willChange: 'transform',
  },
});
