import {shallowEqual, useSelector} from 'react-redux';
import {selectSlotState} from '../stores/selectors/slots';

const useSlotState = slot =>
  useSelector(state => selectSlotState(state, slot), shallowEqual);

export default useSlotState;
