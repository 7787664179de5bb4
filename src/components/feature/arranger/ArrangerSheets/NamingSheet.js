import {useDispatch} from 'react-redux';
import NameSheet from '../../../common/NameSheet';

/** Asks for a name, and dispatches `actionFor(name)`. */
const NamingSheet = ({subject: {title, name, actionFor}, onClose}) => {
  const dispatch = useDispatch();
  return (
    <NameSheet
      title={title}
      name={name}
      onSubmit={typed => dispatch(actionFor(typed))}
      onClose={onClose}
    />
  );
};

export default NamingSheet;
