import {useDispatch} from 'react-redux';
import {slotName} from '../../../../music/mixing/deviceCatalogue';
import {slotBypassed} from '../../../../stores/edits/slots';
import Toggle from '../../../common/Toggle';

const BypassToggle = ({slot}) => {
  const dispatch = useDispatch();
  const place = {stripId: slot.trackId, slotId: slot.id};
  return (
    <Toggle
      label={`${slotName(slot)} on`}
      value={!slot.bypass}
      onChange={isOn => dispatch(slotBypassed({...place, bypass: !isOn}))}
    />
  );
};

export default BypassToggle;
