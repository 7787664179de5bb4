import {StyleSheet} from 'react-native';
import {colors, spacing} from '../../../../theme';
import {RULER_HEIGHT} from '../../timeline/Ruler/style';

export const HEADER_WIDTH = 100;
export const WIDE_HEADER_WIDTH = 132;

export default StyleSheet.create({
  timeline: {flex: 1},
  tracks: {
    flex: 1,
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  playhead: {top: -RULER_HEIGHT},
  overlay: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  addTrack: {position: 'absolute', left: spacing.sm, marginTop: spacing.xs},
});
