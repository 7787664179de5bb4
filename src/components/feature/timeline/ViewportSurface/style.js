import {Platform, StyleSheet} from 'react-native';

export default StyleSheet.create({
  // A browser would scroll a box that only hides its overflow, to show what has the focus.
  surface: {overflow: Platform.select({web: 'clip', default: 'hidden'})},
});
