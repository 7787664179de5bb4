import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  origin: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    transformOrigin: 'left top',
  },
  // Lets a browser scroll the layer without painting it again.
  sliding: {willChange: 'transform'},
});
