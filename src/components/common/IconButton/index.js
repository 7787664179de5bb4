import {colors} from '../../../theme';
import Touchable from '../Touchable';
import {pressedState} from '../Touchable/pressedState';
import styles from './style';

const IconButton = ({
  icon: Icon,
  selected,
  color = selected ? colors.selectedText : colors.text,
  fill = 'none',
  size = 21,
  style,
  ...props
}) => (
  <Touchable
    style={[styles.button, selected && styles.selected, style]}
    {...pressedState(selected)}
    {...props}>
    <Icon size={size} color={color} fill={fill} />
  </Touchable>
);

export default IconButton;
