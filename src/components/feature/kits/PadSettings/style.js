import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';

export default StyleSheet.create({
  waveform: {
    flexGrow: 1,
    flexShrink: 0,
    flexBasis: 130,
    maxHeight: 260,
    marginVertical: spacing.xs,
  },
});
