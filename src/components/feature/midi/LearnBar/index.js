import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import {useDispatch, useSelector} from 'react-redux';
import {
  selectControlName,
  selectIsLearning,
  selectLearnAddress,
} from '../../../../stores/selectors/midi';
import {learnSwitched} from '../../../../stores/slices/midi';
import {colors} from '../../../../theme';
import Card from '../../../common/Card';
import Chip from '../../../common/Chip';
import Label from '../../../common/Label';
import styles from './style';

const selectWaitingName = state => {
  const address = selectLearnAddress(state);
  return address && selectControlName(state, address);
};

/** Says what to do next while MIDI Learn is on. */
const LearnBar = () => {
  const dispatch = useDispatch();
  const learning = useSelector(selectIsLearning);
  const name = useSelector(selectWaitingName);
  return (
    learning && (
      <Card variant="selected" style={styles.bar}>
        <WandSparkles size={18} color={colors.selectedText} />
        <Label
          variant="control"
          color={colors.selectedText}
          lines={2}
          aria-live="polite"
          style={styles.words}>
          {name
            ? `Move a hardware control for ${name}`
            : 'MIDI Learn: tap any outlined control'}
        </Label>
        <Chip
          label="Done"
          accessibilityLabel="Done learning"
          onPress={() => dispatch(learnSwitched(false))}
        />
      </Card>
    )
  );
};

export default LearnBar;
