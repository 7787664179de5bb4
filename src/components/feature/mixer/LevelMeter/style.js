import {StyleSheet} from 'react-native';
import {colors} from '../../../../theme';

export const BAR_WIDTH = 6;
export const BAR_GAP = 2;

export default StyleSheet.create({
  meter: {width: 2 * BAR_WIDTH + BAR_GAP, gap: 2, paddingVertical: 2},
  light: {height: 6, borderRadius: 3},
  bars: {flex: 1, overflow: 'hidden'},
  riser: {
    position: 'absolute',
    width: BAR_WIDTH,
    height: '100%',
  },
  right: {right: 0},
  shutter: {backgroundColor: colors.screen},
  hold: {top: '100%', borderTopWidth: 2, borderColor: colors.heading},
});
