import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  surface: {flex: 1},
});
