import {isEqual} from 'lodash-es';
import {useMemo, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {selectSong} from '../../stores/selector';
import {newId} from '../../utils/newId';

/**
 * Shows an edit while a finger drags, and makes it once the finger lifts. So nothing is trimmed on
 * the way, the engine hears one change, and a cancelled drag leaves no trace.
 */
const useDraggedEdit = () => {
  const dispatch = useDispatch();
  const storedSong = useSelector(selectSong);
  const [pending, setPending] = useState(null);
  const song = useMemo(
    () => (pending ? pending.edit(storedSong, pending.payload) : storedSong),
    [storedSong, pending],
  );

  /** `edit` is the pure form of `action`. The result is a drag for a `ViewportSurface`. */
  const dragEdit = ({edit, action, from, payloadAt}) => {
    const idSeed = newId();
    const atRest = payloadAt(from);
    let latest = atRest;
    return {
      move: point => {
        const next = payloadAt(point);
        if (!isEqual(next, latest)) {
          latest = next;
          setPending({edit, payload: {...next, idSeed}});
        }
      },
      end: () => {
        setPending(null);
        if (!isEqual(latest, atRest)) {
          dispatch(action({...latest, idSeed}));
        }
      },
      cancel: () => setPending(null),
    };
  };

  return {song, dragEdit, isDragging: pending !== null};
};

export default useDraggedEdit;
