import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Replace from 'lucide-react-native/icons/replace';
import Trash from 'lucide-react-native/icons/trash-2';
import {useDispatch} from 'react-redux';
import useSheet from '../../../../hooks/useSheet';
import {slotName} from '../../../../music/mixing/deviceCatalogue';
import {isEffect} from '../../../../music/mixing/effectSlots';
import {effectMoved, effectRemoved} from '../../../../stores/edits/slots';
import IconButton from '../../../common/IconButton';
import MenuSheet from '../../../common/MenuSheet';
import CopySheet from './CopySheet';

/** A button that opens what can be done with one of a strip's `slots`. */
const SlotMenu = ({slot, slots, onReplace}) => {
  const dispatch = useDispatch();
  const sheet = useSheet();
  const name = slotName(slot);
  const place = {stripId: slot.trackId, slotId: slot.id};
  const effects = slots.filter(isEffect);
  const index = effects.indexOf(slot);
  const moveBy = step => () =>
    dispatch(effectMoved({...place, index: index + step}));
  const remove = () => dispatch(effectRemoved(place));
  const effectItems = [
    index > 0 && {label: 'Move earlier', icon: ArrowUp, onPress: moveBy(-1)},
    index < effects.length - 1 && {
      label: 'Move later',
      icon: ArrowDown,
      onPress: moveBy(1),
    },
    {
      label: 'Copy to another strip',
      icon: Copy,
      onPress: () => sheet.open('copy'),
    },
    {label: 'Remove', icon: Trash, danger: true, onPress: remove},
  ];

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={`More for ${name}`}
        onPress={() => sheet.open('menu')}
      />
      {sheet.name === 'menu' && (
        <MenuSheet
          title={name}
          items={[
            {label: 'Replace', icon: Replace, onPress: onReplace},
            ...(isEffect(slot) ? effectItems : []),
          ]}
          onClose={sheet.close}
        />
      )}
      {sheet.name === 'copy' && (
        <CopySheet place={place} name={name} onClose={sheet.close} />
      )}
    </>
  );
};

export default SlotMenu;
