import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  box: {flex: 1, minHeight: 96},
  drawing: {position: 'absolute'},
});
