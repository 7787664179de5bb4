import History from 'lucide-react-native/icons/history';
import {useDispatch, useSelector} from 'react-redux';
import {capture} from '../../../../services/recording/capture';
import {selectEditor} from '../../../../stores/selectors/editor';
import Chip from '../../../common/Chip';

/** It is there only while there is something to capture. Its props are a `Chip`'s. */
const CaptureChip = props => {
  const dispatch = useDispatch();
  return (
    useSelector(state => selectEditor(state).canCapture) && (
      <Chip
        label="Capture"
        icon={History}
        onPress={() => dispatch(capture())}
        {...props}
      />
    )
  );
};

export default CaptureChip;
