import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import useUndo from '../../../../hooks/useUndo';
import IconButton from '../../../common/IconButton';

const UndoButtons = () => {
  const {canUndo, canRedo, undo, redo} = useUndo();
  return (
    <>
      <IconButton
        icon={Undo2}
        label="Undo"
        disabled={!canUndo}
        onPress={undo}
      />
      <IconButton
        icon={Redo2}
        label="Redo"
        disabled={!canRedo}
        onPress={redo}
      />
    </>
  );
};

export default UndoButtons;
