import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  keys: {flex: 1, alignSelf: 'stretch'},
});
