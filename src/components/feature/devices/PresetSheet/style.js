import {StyleSheet} from 'react-native';

export default StyleSheet.create({
  pair: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginVertical: -4,
  },
  half: {width: '49%'},
});
