import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  // A touch may change what is drawn inside, and must not lose its target when it does.
  spot: {pointerEvents: 'box-only'},
  touched: {opacity: 0.6},
});
