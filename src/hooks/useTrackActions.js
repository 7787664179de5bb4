import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Copy from 'lucide-react-native/icons/copy';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import Trash from 'lucide-react-native/icons/trash-2';
import {useDispatch, useSelector} from 'react-redux';
import {
  trackDeleted,
  trackDuplicated,
  trackMoved,
} from '../stores/edits/tracks';
import {selectTracks} from '../stores/selector';

/** Menu items for a track. */
const useTrackActions = ({id: trackId}, {onRename}) => {
  const dispatch = useDispatch();
  const tracks = useSelector(selectTracks);
  const index = tracks.findIndex(({id}) => id === trackId);
  const move = (label, icon, to) =>
    tracks[to] && {
      label,
      icon,
      onPress: () => dispatch(trackMoved({trackId, index: to})),
    };

  return [
    {label: 'Rename track', icon: TextCursorInput, onPress: onRename},
    move('Move up', ArrowUp, index - 1),
    move('Move down', ArrowDown, index + 1),
    {
      label: 'Duplicate track',
      icon: Copy,
      onPress: () => dispatch(trackDuplicated({trackId})),
    },
    {
      label: 'Delete track',
      icon: Trash,
      danger: true,
      onPress: () => dispatch(trackDeleted({trackId})),
    },
  ];
};

export default useTrackActions;
