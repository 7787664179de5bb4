import {useDispatch, useSelector} from 'react-redux';
import {changePort} from '../../../../services/Midi/actions';
import {selectSenderNames} from '../../../../stores/selectors/midi';
import Chip from '../../../common/Chip';
import Row from '../../../common/Row';
import Toggle from '../../../common/Toggle';
import {kindOf, portSubtitle} from '../portKinds';

const OutputRow = ({port}) => {
  const dispatch = useDispatch();
  const senders = useSelector(state => selectSenderNames(state, port.portId));
  const change = fields => dispatch(changePort(port.portId, fields));
  const {icon, color} = kindOf(port);
  return (
    <Row
      icon={icon}
      color={color}
      title={port.name}
      subtitle={portSubtitle(port, senders || 'No tracks')}>
      <Chip
        label="Clock"
        accessibilityLabel={`Send clock to ${port.name}`}
        selected={port.sendsClock}
        disabled={!port.enabled}
        onPress={() => change({sendsClock: !port.sendsClock})}
      />
      <Toggle
        label={`Output to ${port.name}`}
        value={port.enabled}
        onChange={enabled => change({enabled})}
      />
    </Row>
  );
};

export default OutputRow;
