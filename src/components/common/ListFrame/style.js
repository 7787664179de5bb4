import {StyleSheet} from 'react-native';
import {COLUMN_WIDTH, spacing} from '../../../theme';

const padded = {
  paddingHorizontal: spacing.lg,
  paddingBottom: spacing.lg,
  gap: spacing.sm,
};

export default StyleSheet.create({
  header: {
    minHeight: 56,
    paddingHorizontal: 6,
    flexDirection: 'row',
    alignItems: 'center',
  },
  fixed: {...padded, flex: 1},
  column: {
    ...padded,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
  },
  content: {flexGrow: 1},
  footer: {paddingTop: spacing.sm},
});
