import Plus from 'lucide-react-native/icons/plus';
import {slotName} from '../../../../music/mixing/deviceCatalogue';
import {nextPosition} from '../../../../music/mixing/effectSlots';
import Chip from '../../../common/Chip';
import ChipRow from '../../../common/ChipRow';
import styles from './style';

/** A strip's devices in the order that its sound meets them. */
const ChainChips = ({strip: {id: stripId, frozen}, slots, slot, sheet}) => (
  <ChipRow style={styles.chain}>
    {slots.map(other => (
      <Chip
        key={other.id}
        label={slotName(other)}
        selected={other === slot}
        onPress={() => sheet.open('device', {stripId, slotId: other.id})}
      />
    ))}
    {!frozen && nextPosition(slots) !== null && (
      <Chip
        icon={Plus}
        iconOnly
        label="Add effect"
        onPress={() => sheet.open('browser', {stripId})}
      />
    )}
  </ChipRow>
);

export default ChainChips;
