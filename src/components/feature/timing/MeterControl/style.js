import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';

export default StyleSheet.create({
  choice: {marginTop: spacing.sm, gap: spacing.sm},
});
