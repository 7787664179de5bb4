import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  group: {flexShrink: 1},
});
