import {useDispatch, useSelector} from 'react-redux';
import {saveProject} from '../services/projects';
import {selectSaveStatus} from '../stores/selectors/saving';

const STATUS_NAMES = {
  saved: 'Saved',
  saving: 'Saving…',
  unsaved: 'Unsaved',
  failed: 'Not saved',
};

const useSaving = () => {
  const dispatch = useDispatch();
  const status = useSelector(selectSaveStatus);
  return {
    statusName: STATUS_NAMES[status],
    needsSaving: status === 'unsaved' || status === 'failed',
    save: () => dispatch(saveProject()),
  };
};

export default useSaving;
