import {StyleSheet} from 'react-native';
import {colors} from '../../../theme';

export default StyleSheet.create({
  arch: {
    width: 30,
    height: 30,
    paddingBottom: 4,
    borderRadius: 5,
    borderTopLeftRadius: 15,
    borderTopRightRadius: 15,
    overflow: 'hidden',
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: 3,
  },
  bar: {width: 4, borderRadius: 2, backgroundColor: colors.onAccent},
});
