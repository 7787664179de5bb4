import {StyleSheet} from 'react-native';
import {TOUCH_SIZE, colors, radii, spacing} from '../../../../theme';

const centredSquare = size => ({
  width: size,
  height: size,
  alignItems: 'center',
  justifyContent: 'center',
});

export default StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
  frame: {flex: 1},
  well: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: colors.well,
  },
  dot: {
    position: 'absolute',
    width: 10,
    height: 10,
    margin: -5,
    borderRadius: radii.pill,
    backgroundColor: colors.heading,
  },
  handle: {
    ...centredSquare(TOUCH_SIZE),
    position: 'absolute',
    margin: -TOUCH_SIZE / 2,
  },
  grip: {
    ...centredSquare(26),
    borderRadius: radii.pill,
    borderWidth: 2,
    backgroundColor: colors.card,
  },
  chosenGrip: {borderColor: colors.heading, backgroundColor: colors.heading},
});
