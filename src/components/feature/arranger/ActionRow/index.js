import {memo} from 'react';
import ChipRow from '../../../common/ChipRow';
import BarActions from './BarActions';
import ClipActions from './ClipActions';
import styles from './style';
import ViewActions from './ViewActions';

const ACTIONS = {bars: BarActions, clips: ClipActions, view: ViewActions};

const subjectOf = ({bars, isEmpty}) => {
  if (isEmpty) {
    return 'view';
  }
  return bars ? 'bars' : 'clips';
};

/** What can be done with the selection, or with the view while there is none. */
const ActionRow = props => {
  const subject = subjectOf(props.arranger.selection);
  const Actions = ACTIONS[subject];
  return (
    <ChipRow key={subject} style={styles.row}>
      <Actions {...props} />
    </ChipRow>
  );
};

export default memo(
  ActionRow,
  (before, after) => before.arranger.isDragging && after.arranger.isDragging,
);
