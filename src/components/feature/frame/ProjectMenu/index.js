import {useNavigation} from '@react-navigation/native';
import Cable from 'lucide-react-native/icons/cable';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Import from 'lucide-react-native/icons/import';
import Mic from 'lucide-react-native/icons/mic';
import Save from 'lucide-react-native/icons/save';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import {useDispatch, useSelector} from 'react-redux';
import useSaving from '../../../../hooks/useSaving';
import {Route} from '../../../../navigator/config/routeName';
import {pickAndImport} from '../../../../services/importing';
import {selectProject} from '../../../../stores/selector';
import {selectCanLearn} from '../../../../stores/selectors/midi';
import {learnSwitched} from '../../../../stores/slices/midi';
import {colors} from '../../../../theme';
import MenuSheet from '../../../common/MenuSheet';

/** A screen's own `items`, then what can be reached from anywhere in a project. */
const ProjectMenu = ({items, onRecordingOptions, onClose}) => {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const name = useSelector(state => selectProject(state).name);
  const {needsSaving, save} = useSaving();
  const canLearn = useSelector(selectCanLearn);
  const goTo = route => () => navigation.navigate(route);
  return (
    <MenuSheet
      title="More"
      subtitle={name}
      onClose={onClose}
      items={[
        needsSaving && {
          label: 'Save',
          icon: Save,
          color: colors.good,
          onPress: save,
        },
        ...items,
        {
          label: 'Recording options',
          icon: CircleDot,
          color: colors.pink,
          onPress: onRecordingOptions,
        },
        {
          label: 'Sync & Export',
          icon: Share,
          color: colors.teal,
          onPress: goTo(Route.syncExport),
        },
        {
          label: 'Import audio or MIDI',
          icon: Import,
          color: colors.lime,
          onPress: () => dispatch(pickAndImport()),
        },
        {
          label: 'Record a sample',
          icon: Mic,
          color: colors.coral,
          onPress: goTo(Route.sampleRecorder),
        },
        canLearn && {
          label: 'MIDI Learn',
          icon: WandSparkles,
          color: colors.amber,
          onPress: () => dispatch(learnSwitched(true)),
        },
        {
          label: 'MIDI Settings',
          icon: Cable,
          color: colors.violet,
          onPress: goTo(Route.midiSettings),
        },
        {
          label: 'Settings',
          icon: Settings,
          color: colors.sky,
          onPress: goTo(Route.settings),
        },
      ]}
    />
  );
};

export default ProjectMenu;
