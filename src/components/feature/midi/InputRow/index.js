import {View} from 'react-native';
import {useDispatch} from 'react-redux';
import usePortRoutes from '../../../../hooks/usePortRoutes';
import useSheet from '../../../../hooks/useSheet';
import {changePort} from '../../../../services/Midi/actions';
import Chip from '../../../common/Chip';
import IconTile from '../../../common/IconTile';
import Row from '../../../common/Row';
import Toggle from '../../../common/Toggle';
import ActivityLight from '../ActivityLight';
import ChannelsSheet from '../ChannelsSheet';
import {kindOf, portSubtitle} from '../portKinds';

const InputRow = ({port}) => {
  const dispatch = useDispatch();
  const sheet = useSheet();
  const {shared} = usePortRoutes(port);
  return (
    <>
      <Row
        leading={
          <View>
            <IconTile {...kindOf(port)} />
            <ActivityLight portNumber={port.number} />
          </View>
        }
        title={port.name}
        subtitle={portSubtitle(port, shared.label)}>
        <Chip
          label="Route"
          accessibilityLabel={`Route ${port.name}`}
          disabled={!port.enabled}
          onPress={() => sheet.open('channels')}
        />
        <Toggle
          label={`Input from ${port.name}`}
          value={port.enabled}
          onChange={enabled => dispatch(changePort(port.portId, {enabled}))}
        />
      </Row>
      {sheet.name && <ChannelsSheet port={port} onClose={sheet.close} />}
    </>
  );
};

export default InputRow;
