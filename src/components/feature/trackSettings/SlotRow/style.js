import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  swap: {marginLeft: -4, marginRight: -10},
});
