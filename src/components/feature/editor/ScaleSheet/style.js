import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  root: {flexBasis: '14.5%', flexGrow: 1},
});
