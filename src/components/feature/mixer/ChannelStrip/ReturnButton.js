import {useSelector} from 'react-redux';
import {sourceSlotOf} from '../../../../music/song/queries';
import {selectSong} from '../../../../stores/selector';
import IconTile from '../../../common/IconTile';
import Label from '../../../common/Label';
import Touchable from '../../../common/Touchable';
import {deviceLook} from '../../devices/deviceLook';
import styles from './style';

/** Opens the delay or the reverb that a return is made of. */
const ReturnButton = ({strip: {id: stripId, name, color}, openSheet}) => {
  const slot = useSelector(state => sourceSlotOf(selectSong(state), stripId));
  return (
    slot && (
      <Touchable
        label={`Edit the ${name} return`}
        onPress={() => openSheet('device', {stripId, slotId: slot.id})}
        style={styles.ownEffect}>
        <IconTile
          icon={deviceLook(slot.componentId).icon}
          color={color}
          size={28}
        />
        <Label variant="micro" style={styles.note}>
          Edit
        </Label>
      </Touchable>
    )
  );
};

export default ReturnButton;
