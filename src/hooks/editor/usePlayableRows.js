import {useSelector} from 'react-redux';
import {selectEditor} from '../../stores/selectors/editor';
import useHeldKeys from '../useHeldKeys';
import useNoteCommands from './useNoteCommands';

/** The column of keys or pads beside a grid. With the Select tool, a press also selects its row. */
const usePlayableRows = (trackId, pitchAt, onPress) => {
  const {toggleRow} = useNoteCommands();
  const isSelecting = useSelector(
    state => selectEditor(state).tool === 'select',
  );
  return useHeldKeys(trackId, pitchAt, isSelecting ? toggleRow : onPress);
};

export default usePlayableRows;
