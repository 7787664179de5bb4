import {upperFirst} from 'lodash-es';
import {useDispatch} from 'react-redux';
import {deleteSound} from '../../../../services/library/actions';
import ConfirmSheet from '../../../common/ConfirmSheet';

const messageFor = ({isProjectOnly}, uses) =>
  [
    uses.length > 0
      ? `These will be cleared:\n${uses.map(upperFirst).join('\n')}`
      : 'No pad here plays it.',
    isProjectOnly
      ? 'It leaves this project.'
      : 'It leaves the library for good. Other projects keep their own copies.',
  ].join('\n\n');

/** `uses` names the pads that play the sound. */
const DeleteSoundSheet = ({sound, uses, onClose}) => {
  const dispatch = useDispatch();
  return (
    <ConfirmSheet
      danger
      title={`Delete ${sound.name}?`}
      message={messageFor(sound, uses)}
      confirmLabel="Delete"
      onConfirm={() => dispatch(deleteSound(sound))}
      onClose={onClose}
    />
  );
};

export default DeleteSoundSheet;
