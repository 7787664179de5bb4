import {StyleSheet} from 'react-native';
import {TOUCH_SIZE, colors, spacing} from '../../../../theme';
import {RULER_HEIGHT} from '../../timeline/Ruler/style';

export const HEADER_WIDTH = 100;
export const WIDE_HEADER_WIDTH = 132;

export default StyleSheet.create({
  fill: {flex: 1},
  corner: {
    position: 'absolute',
    top: -(RULER_HEIGHT + TOUCH_SIZE) / 2,
    left: 6,
    flexDirection: 'row',
  },
  tracks: {
    flex: 1,
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  playhead: {top: -RULER_HEIGHT},
  empty: {position: 'absolute', inset: 0},
  addTrack: {position: 'absolute', left: spacing.sm, marginTop: spacing.xs},
});
