import {StyleSheet} from 'react-native';
import {spacing} from '../../../theme';

export default StyleSheet.create({
  section: {gap: 6, paddingTop: spacing.sm},
});
