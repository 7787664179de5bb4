import KeyboardMusic from 'lucide-react-native/icons/keyboard-music';
import {useDispatch, useSelector} from 'react-redux';
import {openMidi} from '../../../../services/Midi/actions';
import {selectMidiAccess} from '../../../../stores/selectors/midi';
import Chip from '../../../common/Chip';
import Row from '../../../common/Row';

const WORDS = {
  granted: {
    title: 'No MIDI inputs',
    subtitle:
      'Plug in a keyboard or a controller, and it plays the selected track',
  },
  prompt: {
    title: 'Use your MIDI gear',
    subtitle: 'Kilnbeat needs your permission to see it',
    action: 'Allow',
  },
  denied: {
    title: 'MIDI is blocked',
    subtitle: 'Allow MIDI devices for this site in your browser’s settings',
    variant: 'warning',
    action: 'Try again',
  },
  unsupported: {
    title: 'MIDI is not available',
    subtitle:
      'Kilnbeat cannot reach it here. In a browser, try Chrome or Edge.',
    variant: 'warning',
    action: 'Try again',
  },
};

/** Says why there are no inputs, and what to do about it. */
const AccessRow = () => {
  const dispatch = useDispatch();
  const {action, ...words} = WORDS[useSelector(selectMidiAccess)] ?? {
    title: 'Looking for MIDI gear…',
  };
  return (
    <Row icon={KeyboardMusic} {...words}>
      {action && (
        <Chip
          label={action}
          onPress={() => dispatch(openMidi({mayAsk: true}))}
        />
      )}
    </Row>
  );
};

export default AccessRow;
