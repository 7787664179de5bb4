import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  panic: {marginRight: 10},
});
