import GripVertical from 'lucide-react-native/icons/grip-vertical';
import {memo} from 'react';
import {View} from 'react-native';
import Sortable from 'react-native-sortables';
import {shallowEqual, useSelector} from 'react-redux';
import {describePad} from '../../../../music/kits/describePad';
import {selectPadView} from '../../../../stores/selectors/play';
import {colors} from '../../../../theme';
import Label from '../../../common/Label';
import Row from '../../../common/Row';
import SoundTile from '../SoundTile';
import styles from './style';

const PadRow = ({trackId, padNote, color, onChoose}) => {
  const view = useSelector(
    state => selectPadView(state, trackId, padNote),
    shallowEqual,
  );
  // The list drops a removed pad's row one render late.
  if (!view) {
    return null;
  }
  const {pad, name, path, isCurrent} = view;
  const {index, startFrac, endFrac, reverse} = pad;
  return (
    <Row
      title={name}
      subtitle={describePad(pad)}
      accessibilityLabel={`Pad ${index + 1}, ${name}`}
      variant={isCurrent ? 'selected' : 'plain'}
      leading={
        <SoundTile {...{path, color, startFrac, endFrac, reverse}}>
          <Label variant="value" color={color}>
            {index + 1}
          </Label>
        </SoundTile>
      }
      onPress={() => onChoose(padNote)}>
      <Sortable.Handle>
        <View
          role="img"
          aria-label={`Drag handle of ${name}`}
          style={styles.grip}>
          <GripVertical size={18} color={colors.secondary} />
        </View>
      </Sortable.Handle>
    </Row>
  );
};

export default memo(PadRow);
