import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import Trash from 'lucide-react-native/icons/trash-2';
import {useDispatch} from 'react-redux';
import {isBus} from '../music/mixing/stripKinds';
import {groupDeleted} from '../stores/edits/groups';
import useTrackActions from './useTrackActions';

/** Menu items for a track or a group. The returns and the master have none. */
const useStripActions = (strip, {onRename}) => {
  const dispatch = useDispatch();
  const trackItems = useTrackActions(strip, {onRename});
  if (strip.type !== 'group') {
    return isBus(strip) ? [] : trackItems;
  }
  return [
    {label: 'Rename group', icon: TextCursorInput, onPress: onRename},
    {
      label: 'Delete group',
      detail: 'Its tracks go to the master',
      icon: Trash,
      danger: true,
      onPress: () => dispatch(groupDeleted({groupId: strip.id})),
    },
  ];
};

export default useStripActions;
