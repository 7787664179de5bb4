import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  fill: {overflow: 'hidden', pointerEvents: 'none'},
});
