import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  panel: {flexGrow: 1},
  lastOnLeft: {marginRight: 'auto'},
});
