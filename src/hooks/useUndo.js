import {useDispatch, useSelector} from 'react-redux';
import {selectCanRedo, selectCanUndo} from '../stores/selector';
import {editRedone, editUndone} from '../stores/slices/song';

const useUndo = () => {
  const dispatch = useDispatch();
  return {
    canUndo: useSelector(selectCanUndo),
    canRedo: useSelector(selectCanRedo),
    undo: () => dispatch(editUndone()),
    redo: () => dispatch(editRedone()),
  };
};

export default useUndo;
