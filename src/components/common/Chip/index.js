import {View} from 'react-native';
import {colors} from '../../../theme';
import Label from '../Label';
import Touchable from '../Touchable';
import {pressedState} from '../Touchable/pressedState';
import styles from './style';

/** With `iconOnly` the label is spoken but not drawn. Leave `selected` out for a plain action. */
const Chip = ({
  label,
  icon: Icon,
  iconOnly,
  selected,
  role,
  accessibilityLabel = label,
  style,
  ...props
}) => {
  const ink = selected ? colors.selectedText : colors.text;
  return (
    <Touchable
      label={accessibilityLabel}
      role={role}
      style={[styles.target, style]}
      {...(role === 'radio'
        ? {'aria-checked': selected}
        : pressedState(selected))}
      {...props}>
      <View style={[styles.pill, selected && styles.selected]}>
        {Icon && <Icon size={16} color={ink} />}
        {!iconOnly && (
          <Label variant="control" color={ink} lines={1} style={styles.label}>
            {label}
          </Label>
        )}
      </View>
    </Touchable>
  );
};

export default Chip;
