import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import Unplug from 'lucide-react-native/icons/unplug';
import {useDispatch, useSelector} from 'react-redux';
import useSheet from '../../../../hooks/useSheet';
import {stripOf} from '../../../../music/song/queries';
import {mappingRemoved} from '../../../../stores/edits/midi';
import {selectSong} from '../../../../stores/selector';
import {
  selectControlName,
  selectInputs,
} from '../../../../stores/selectors/midi';
import {colors} from '../../../../theme';
import IconButton from '../../../common/IconButton';
import Row from '../../../common/Row';
import MappingSheet from '../MappingSheet';

const MappingRow = ({mapping}) => {
  const {id, portId, channel, cc, trackId, target: paramId} = mapping;
  const dispatch = useDispatch();
  const sheet = useSheet();
  const name = useSelector(state =>
    selectControlName(state, {trackId, paramId}),
  );
  const color = useSelector(
    state => stripOf(selectSong(state), trackId)?.color,
  );
  const port = useSelector(selectInputs).find(input => input.portId === portId);

  const title = name ?? 'Missing control';
  const portName = port?.name ?? mapping.portName ?? 'Controller';
  const portState = port?.enabled
    ? portName
    : `${portName} is ${port ? 'off' : 'disconnected'}`;
  const works = port?.enabled && name !== null;

  return (
    <>
      <Row
        icon={works ? SlidersHorizontal : Unplug}
        color={works ? color : colors.secondary}
        title={title}
        subtitle={`CC ${cc} · Channel ${channel + 1} · ${portState}`}
        dimmed={!works}
        onPress={() => sheet.open('edit')}>
        <IconButton
          icon={Trash}
          size={18}
          color={colors.secondary}
          label={`Remove ${title}`}
          onPress={() => dispatch(mappingRemoved({mappingId: id}))}
        />
      </Row>
      {sheet.name && (
        <MappingSheet
          title={title}
          subtitle={portState}
          mapping={mapping}
          onClose={sheet.close}
        />
      )}
    </>
  );
};

export default MappingRow;
