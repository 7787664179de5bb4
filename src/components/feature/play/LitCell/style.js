import {StyleSheet} from 'react-native';
import {colors, withAlpha} from '../../../../theme';

export const placeOf = ({x, y, width, height}) => ({
  position: 'absolute',
  left: x,
  top: y,
  width,
  height,
});

export const INNER_GLOW = `inset 0 0 10px 1px ${withAlpha(colors.heading, 0.7)}`;

export default StyleSheet.create({
  cell: {pointerEvents: 'none'},
});
