import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  arranger: {flex: 1},
});
