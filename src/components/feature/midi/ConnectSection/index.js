import {useDispatch, useSelector} from 'react-redux';
import {Midi} from '../../../../services/Midi';
import {pairBluetooth} from '../../../../services/Midi/actions';
import {selectSettings} from '../../../../stores/selector';
import {settingsChanged} from '../../../../stores/slices/settings';
import Chip from '../../../common/Chip';
import Row from '../../../common/Row';
import Section from '../../../common/Section';
import ToggleRow from '../../../common/ToggleRow';
import {PORT_KINDS} from '../portKinds';

const {bluetooth, network} = PORT_KINDS;
const SET_UP_ELSEWHERE = 'Connect it in your computer’s MIDI settings';

const ConnectSection = () => {
  const dispatch = useDispatch();
  const networkOn = useSelector(state => selectSettings(state).midiNetworkOn);
  const {pairsBluetooth, hostsNetworkSession} = Midi.capabilities;
  return (
    <Section title="Wireless">
      {pairsBluetooth ? (
        <Row
          icon={bluetooth.icon}
          color={bluetooth.color}
          title="Bluetooth"
          subtitle="Wireless keyboards and controllers">
          <Chip label="Pair" onPress={pairBluetooth} />
        </Row>
      ) : (
        <Row
          icon={bluetooth.icon}
          color={bluetooth.color}
          title="Bluetooth and network gear"
          subtitle={SET_UP_ELSEWHERE}
        />
      )}
      {hostsNetworkSession && (
        <ToggleRow
          icon={network.icon}
          color={network.color}
          title="Network session"
          subtitle="Lets computers on this network connect"
          value={networkOn}
          onChange={on => dispatch(settingsChanged({midiNetworkOn: on}))}
        />
      )}
    </Section>
  );
};

export default ConnectSection;
