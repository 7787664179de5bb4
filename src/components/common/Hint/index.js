import Lightbulb from 'lucide-react-native/icons/lightbulb';
import {View} from 'react-native';
import useHint from '../../../hooks/useHint';
import {colors} from '../../../theme';
import Label from '../Label';
import styles from './style';

/** A tip for a gesture that cannot be seen. It floats at the foot of its parent and takes no touch. */
const Hint = ({id, text, style}) =>
  useHint(id) && (
    <View style={[styles.place, style]}>
      <View role="note" style={styles.bubble}>
        <Lightbulb size={16} color={colors.onAccent} />
        <Label variant="control" color={colors.onAccent} style={styles.text}>
          {text}
        </Label>
      </View>
    </View>
  );

export default Hint;
