import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  layer: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  aboveModals: {zIndex: 10000},
});
