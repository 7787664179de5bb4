import {useNavigation} from '@react-navigation/native';
import HeadphoneOff from 'lucide-react-native/icons/headphone-off';
import Layers from 'lucide-react-native/icons/layers';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import {useDispatch, useSelector} from 'react-redux';
import {Route} from '../navigator/config/routeName';
import {resetMeters} from '../services/mixing/stripLevels';
import {groupAdded} from '../stores/edits/groups';
import {solosCleared} from '../stores/edits/mixing';
import {selectProject, selectTracks} from '../stores/selector';
import {selectHasSolo, selectStripIds} from '../stores/selectors/mixing';
import {counted} from '../utils/counted';
import {newId} from '../utils/newId';

const useMixer = () => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const songName = useSelector(state => selectProject(state).name);
  const trackCount = useSelector(state => selectTracks(state).length);
  const hasSolo = useSelector(selectHasSolo);

  const addGroup = () => {
    const groupId = newId();
    if (dispatch(groupAdded({groupId}))) {
      navigation.navigate(Route.trackSettings, {trackId: groupId});
    }
  };

  return {
    subtitle: `${songName} · ${counted(trackCount, 'track')}`,
    stripIds: useSelector(selectStripIds),
    hasTracks: trackCount > 0,
    menuItems: [
      {label: 'Add group', icon: Layers, onPress: addGroup},
      hasSolo && {
        label: 'Clear solos',
        icon: HeadphoneOff,
        onPress: () => dispatch(solosCleared()),
      },
      {
        label: 'Reset loudness and clip lights',
        icon: RotateCcw,
        onPress: resetMeters,
      },
    ],
  };
};

export default useMixer;
