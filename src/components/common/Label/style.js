import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  center: {textAlign: 'center'},
});
