import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  length: {flexBasis: '22%', flexGrow: 1},
});
