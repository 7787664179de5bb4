import AudioLines from 'lucide-react-native/icons/audio-lines';
import Drum from 'lucide-react-native/icons/drum';
import Piano from 'lucide-react-native/icons/piano';
import {useDispatch} from 'react-redux';
import {addTrack} from '../../../../services/arranging/addTrack';
import {colors} from '../../../../theme';
import MenuSheet from '../../../common/MenuSheet';

const TYPES = {
  drum: {
    label: 'Drum track',
    detail: 'A kit of pads, with a step grid',
    icon: Drum,
    color: colors.amber,
  },
  instrument: {
    label: 'Instrument track',
    detail: 'The Glaze synth or a plug-in, with a piano roll',
    icon: Piano,
    color: colors.teal,
  },
  audio: {
    label: 'Audio track',
    detail: 'For recordings, loops and other sound files',
    icon: AudioLines,
    color: colors.lime,
  },
};

const AddTrackSheet = ({onClose}) => {
  const dispatch = useDispatch();
  const items = Object.entries(TYPES).map(([type, item]) => ({
    ...item,
    onPress: () => dispatch(addTrack(type)),
  }));
  return <MenuSheet title="Add a track" items={items} onClose={onClose} />;
};

export default AddTrackSheet;
