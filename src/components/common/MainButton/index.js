import {colors} from '../../../theme';
import Label from '../Label';
import Touchable from '../Touchable';
import styles from './style';

/** The glowing pill. A screen has at most one. */
const MainButton = ({label, icon: Icon, style, ...props}) => (
  <Touchable label={label} style={[styles.pill, style]} {...props}>
    {Icon && <Icon size={22} strokeWidth={2.2} color={colors.onAccent} />}
    <Label lines={1} style={styles.label}>
      {label}
    </Label>
  </Touchable>
);

export default MainButton;
