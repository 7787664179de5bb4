import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  choice: {maxWidth: 220},
});
