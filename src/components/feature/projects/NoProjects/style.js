import {StyleSheet} from 'react-native';
import {spacing} from '../../../../theme';

export default StyleSheet.create({
  card: {padding: 0, marginBottom: spacing.sm},
});
