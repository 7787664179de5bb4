import {StyleSheet} from 'react-native';
import {radii} from '../../../../theme';
import {STRIP_WIDTH} from '../ChannelStrip/style';
import {SKIPPED_OUT_OF_VIEW} from '../paintHints';

const STRIP_GAP = 5;
export const STRIP_PITCH = STRIP_WIDTH + STRIP_GAP;

export default StyleSheet.create({
  frame: {flex: 1, borderRadius: radii.card, overflow: 'hidden'},
  cell: {...SKIPPED_OUT_OF_VIEW, width: STRIP_PITCH},
});
