import {colors} from '../../../theme';
import Label from '../Label';
import Touchable from '../Touchable';
import styles from './style';

const INK = {
  plain: colors.text,
  danger: colors.danger,
  dashed: colors.secondary,
};

const Button = ({
  label,
  icon: Icon,
  variant = 'plain',
  accessibilityLabel = label,
  style,
  ...props
}) => (
  <Touchable
    label={accessibilityLabel}
    style={[styles.button, styles[variant], style]}
    {...props}>
    {Icon && <Icon size={18} color={INK[variant]} />}
    <Label
      variant={variant === 'dashed' ? 'body' : 'strong'}
      color={INK[variant]}
      lines={1}>
      {label}
    </Label>
  </Touchable>
);

export default Button;
