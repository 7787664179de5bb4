import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import Trash from 'lucide-react-native/icons/trash';
import {colors} from '../../../../theme';
import Chip from '../../../common/Chip';
import IconButton from '../../../common/IconButton';
import Row from '../../../common/Row';
import SoundTile from '../SoundTile';

const SoundRow = ({sound, isPlaying, onHear, onUse, onDelete}) => {
  const {name, collection, durationMs, isFactory, path} = sound;
  const fullName = `${name}, ${collection}`;
  const color = isFactory ? colors.amber : colors.lime;
  const Icon = isPlaying ? Square : Play;
  return (
    <Row
      title={name}
      subtitle={`${collection} · ${(durationMs / 1000).toFixed(2)} s`}
      accessibilityLabel={`${isPlaying ? 'Stop' : 'Hear'} ${fullName}`}
      variant={isPlaying ? 'selected' : 'plain'}
      leading={
        <SoundTile path={path} color={color}>
          <Icon size={12} color={color} fill={color} />
        </SoundTile>
      }
      onPress={onHear}>
      {!isFactory && (
        <IconButton
          icon={Trash}
          size={18}
          color={colors.secondary}
          label={`Delete ${fullName}`}
          onPress={onDelete}
        />
      )}
      <Chip
        label="Use"
        accessibilityLabel={`Use ${fullName}`}
        onPress={onUse}
      />
    </Row>
  );
};

export default SoundRow;
