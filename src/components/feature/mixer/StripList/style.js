import {StyleSheet} from 'react-native';
import {STRIP_WIDTH} from '../ChannelStrip/style';

const STRIP_GAP = 5;
export const STRIP_PITCH = STRIP_WIDTH + STRIP_GAP;

export default StyleSheet.create({
  frame: {flex: 1},
  cell: {width: STRIP_PITCH},
});
