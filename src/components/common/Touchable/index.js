import {Pressable} from 'react-native';
import styles from './style';

/** What every button is made of: it has a role and a label, and dims from the moment it is touched. */
const Touchable = ({label, role = 'button', disabled, style, ...props}) => (
  <Pressable
    role={role}
    aria-label={label}
    disabled={disabled}
    delayPressIn={0}
    style={({pressed}) => [
      style,
      pressed && styles.pressed,
      disabled && styles.disabled,
    ]}
    {...props}
  />
);

export default Touchable;
