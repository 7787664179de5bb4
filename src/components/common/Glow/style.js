import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  corner: {height: 140},
});
