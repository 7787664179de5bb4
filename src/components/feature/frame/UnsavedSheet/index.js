import {useDispatch} from 'react-redux';
import {closeProject, saveProject} from '../../../../services/projects';
import ConfirmSheet from '../../../common/ConfirmSheet';

const UnsavedSheet = ({onClose}) => {
  const dispatch = useDispatch();
  return (
    <ConfirmSheet
      title="Save your changes?"
      message="This project has changes that are not saved yet."
      confirmLabel="Save and close"
      onConfirm={async () =>
        (await dispatch(saveProject())) && dispatch(closeProject())
      }
      other={{
        label: 'Discard changes',
        variant: 'danger',
        onPress: () => dispatch(closeProject({discard: true})),
      }}
      onClose={onClose}
    />
  );
};

export default UnsavedSheet;
