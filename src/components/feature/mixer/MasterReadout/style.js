import {StyleSheet} from 'react-native';
import {colors} from '../../../../theme';

const digits = {textAlign: 'center', fontVariant: ['tabular-nums']};

export default StyleSheet.create({
  readout: {justifyContent: 'center'},
  loudness: {...digits, height: 24},
  line: {...digits, height: 14, color: colors.selectedText},
  unit: {marginBottom: 4},
});
