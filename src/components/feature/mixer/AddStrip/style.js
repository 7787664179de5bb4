import {StyleSheet} from 'react-native';
import {STRIP_WIDTH} from '../ChannelStrip/style';

export default StyleSheet.create({
  strip: {
    width: STRIP_WIDTH,
    height: '100%',
    flexDirection: 'column',
    paddingHorizontal: 0,
  },
});
