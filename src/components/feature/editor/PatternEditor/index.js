import {View} from 'react-native';
import {useSelector} from 'react-redux';
import useNoteShortcuts from '../../../../hooks/editor/useNoteShortcuts';
import usePatternPlayhead from '../../../../hooks/editor/usePatternPlayhead';
import useSize from '../../../../hooks/useSize';
import {
  selectGrid,
  selectShowsSteps,
} from '../../../../stores/selectors/editor';
import {
  selectIsPlaying,
  selectIsRecording,
} from '../../../../stores/selectors/transport';
import PianoRoll from '../PianoRoll';
import StepGrid from '../StepGrid';
import styles from './style';

/** The current pattern, as steps or as a roll, with its lanes. */
const PatternEditor = props => {
  const [{width}, onLayout] = useSize();
  const grid = useSelector(selectGrid);
  const showsSteps = useSelector(selectShowsSteps);
  // Pages that turned by themselves would move steps from under a finger.
  const follows = useSelector(showsSteps ? selectIsRecording : selectIsPlaying);
  const playhead = usePatternPlayhead(grid.endTick);
  useNoteShortcuts(props.ownsKeys);
  const Grid = showsSteps ? StepGrid : PianoRoll;
  return (
    <View style={styles.fill} onLayout={onLayout}>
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
