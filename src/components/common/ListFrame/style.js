import {StyleSheet} from 'react-native';
import {COLUMN_WIDTH, spacing} from '../../../theme';
import {HEADER_BAR} from '../ScreenTitle/style';

const padded = {
  paddingHorizontal: spacing.lg,
  paddingBottom: spacing.lg,
  gap: spacing.sm,
};

export default StyleSheet.create({
  header: HEADER_BAR,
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
