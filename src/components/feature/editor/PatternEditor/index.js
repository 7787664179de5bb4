import {View} from 'react-native';
import {useSelector} from 'react-redux';
import useNoteShortcuts from '../../../../hooks/editor/useNoteShortcuts';
import usePatternPlayhead from '../../../../hooks/editor/usePatternPlayhead';
import useSize from '../../../../hooks/useSize';
import {
  selectGrid,
  selectShowsSteps,
} from '../../../../stores/selectors/editor';
import PianoRoll from '../PianoRoll';
import StepGrid from '../StepGrid';
import styles from './style';
import useFollowing from './useFollowing';

/** The current pattern, as steps or as a roll, with its lanes. */
const PatternEditor = props => {
  const [{width}, onLayout] = useSize();
  const grid = useSelector(selectGrid);
  const showsSteps = useSelector(selectShowsSteps);
  const {follows, onTouch} = useFollowing(showsSteps);
  const playhead = usePatternPlayhead(grid.endTick);
  useNoteShortcuts(props.ownsKeys);
  const Grid = showsSteps ? StepGrid : PianoRoll;
  return (
    <View
      style={styles.fill}
      onLayout={onLayout}
      onStartShouldSetResponderCapture={onTouch}>
      {width > 0 && (
        <Grid
          key={props.pattern.id}
          {...props}
          grid={grid}
          width={width}
          playhead={playhead}
          follows={follows}
        />
      )}
    </View>
  );
};

export default PatternEditor;
