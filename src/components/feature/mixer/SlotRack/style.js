import {StyleSheet} from 'react-native';
import {EFFECT_SLOTS} from '../../../../music/limits';
import {colors} from '../../../../theme';

export const CELL_PITCH = 26;
export const RACK_HEIGHT = EFFECT_SLOTS * CELL_PITCH;

export default StyleSheet.create({
  target: {height: RACK_HEIGHT, paddingHorizontal: 6},
  rack: {
    flex: 1,
    gap: 1,
    borderRadius: 6,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  cell: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 6,
    backgroundColor: colors.raised,
  },
  empty: {justifyContent: 'center', backgroundColor: colors.well},
  name: {flex: 1, marginRight: -3},
  twoLines: {fontSize: 10, lineHeight: 11},
  bypassed: {textDecorationLine: 'line-through'},
});
