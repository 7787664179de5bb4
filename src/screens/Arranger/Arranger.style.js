import {StyleSheet} from 'react-native';
import {colors} from '../../theme';

export default StyleSheet.create({
  arranger: {flex: 1.1},
  editor: {
    flex: 1,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.panel,
  },
});
