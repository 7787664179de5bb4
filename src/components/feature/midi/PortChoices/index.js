import Row from '../../../common/Row';
import {kindOf, portSubtitle} from '../portKinds';

/** `onChoose` gets `{portId, portName}`, as a song stores a port. */
const PortChoices = ({ports, chosenId, onChoose}) =>
  ports.map(port => (
    <Row
      key={port.portId}
      icon={kindOf(port).icon}
      color={kindOf(port).color}
      title={port.name}
      subtitle={portSubtitle(port)}
      checked={port.portId === chosenId}
      onPress={() => onChoose({portId: port.portId, portName: port.name})}
    />
  ));

export default PortChoices;
