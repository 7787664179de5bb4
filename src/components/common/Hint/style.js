import {StyleSheet} from 'react-native';
import {colors, radii, spacing, withAlpha} from '../../../theme';

export default StyleSheet.create({
  place: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: spacing.md,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  bubble: {
    maxWidth: '100%',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.selectedText,
    boxShadow: `0 4px 16px ${withAlpha(colors.black, 0.5)}`,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  text: {flexShrink: 1},
});
