import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Scissors from 'lucide-react-native/icons/scissors';
import Trash from 'lucide-react-native/icons/trash-2';
import X from 'lucide-react-native/icons/x';
import Chip from '../../../common/Chip';

const ClipActions = ({arranger: {selection, sheet}, actions}) => {
  const {clips} = selection;
  return (
    <>
      {clips.length === 1 && !selection.isPicking ? (
        <Chip
          label="Edit"
          accessibilityLabel="Edit clip"
          icon={Pencil}
          onPress={() => actions.open(clips[0])}
        />
      ) : (
        <Chip
          label={`${clips.length}`}
          accessibilityLabel={`Deselect ${clips.length}`}
          icon={X}
          selected
          onPress={selection.clear}
        />
      )}
      <Chip label="Duplicate" icon={Copy} onPress={actions.duplicate} />
      <Chip label="Split" icon={Scissors} onPress={actions.split} />
      <Chip label="Delete" icon={Trash} iconOnly onPress={actions.remove} />
      <Chip
        label="More for clips"
        icon={Ellipsis}
        iconOnly
        onPress={() => sheet.open('clips')}
      />
    </>
  );
};

export default ClipActions;
