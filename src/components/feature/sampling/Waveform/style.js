import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../../../theme';

export default StyleSheet.create({
  box: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  filling: {flex: 1},
  drawing: {position: 'absolute', top: 0, left: 0},
  mark: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 2,
    maxWidth: '100%',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.well,
  },
});
