import {colors} from '../../../../theme';
import Label from '../../../common/Label';
import Touchable from '../../../common/Touchable';
import styles from './style';

const LaneTab = ({name, label = name, isOpen, onPress}) => (
  <Touchable
    label={label}
    aria-expanded={isOpen}
    style={styles.tab}
    onPress={onPress}>
    <Label
      variant="control"
      lines={1}
      color={isOpen ? colors.selectedText : colors.secondary}
      style={[styles.tabName, !isOpen && styles.closed]}>
      {name}
    </Label>
  </Touchable>
);

export default LaneTab;
