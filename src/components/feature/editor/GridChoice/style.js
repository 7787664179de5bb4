import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  option: {flexBasis: '17%', flexGrow: 1},
});
