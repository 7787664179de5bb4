import {shallowEqual, useSelector} from 'react-redux';
import {selectLearnMark} from '../../../../stores/selectors/params';
import {colors} from '../../../../theme';
import Label from '../../../common/Label';
import Touchable from '../../../common/Touchable';
import {pressedState} from '../../../common/Touchable/pressedState';
import styles from './style';

/** Lies over a control during MIDI Learn, so that a tap picks it and cannot move it. */
const LearnTarget = ({address, name, onPress}) => {
  const {isChosen, cc} = useSelector(
    state => selectLearnMark(state, address),
    shallowEqual,
  );
  return (
    <Touchable
      label={`Learn ${name}`}
      onPress={onPress}
      style={[styles.learn, isChosen && styles.chosen]}
      {...pressedState(isChosen)}>
      {cc !== undefined && (
        <Label variant="micro" color={colors.onAccent} style={styles.badge}>
          CC {cc}
        </Label>
      )}
    </Touchable>
  );
};

export default LearnTarget;
