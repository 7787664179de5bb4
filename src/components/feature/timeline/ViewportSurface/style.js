import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  surface: {overflow: 'hidden'},
});
