import Plus from 'lucide-react-native/icons/plus';
import Button from '../../../common/Button';
import styles from './style';

/** Stands where the first track's strip will be. */
const AddStrip = ({onPress}) => (
  <Button
    variant="dashed"
    icon={Plus}
    label="Add track"
    onPress={onPress}
    style={styles.strip}
  />
);

export default AddStrip;
