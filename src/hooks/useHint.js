import {union} from 'lodash-es';
import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {selectSettings} from '../stores/selector';
import {settingsChanged} from '../stores/slices/settings';

const READING_MS = 7000;

const selectSeenHints = state => selectSettings(state).seenHints;

const markSeen = id => (dispatch, getState) =>
  dispatch(
    settingsChanged({seenHints: union(selectSeenHints(getState()), [id])}),
  );

/** Whether to show a hint. It counts as seen once it has been up long enough to read. */
const useHint = id => {
  const dispatch = useDispatch();
  const isNew = useSelector(state => !selectSeenHints(state).includes(id));
  useEffect(() => {
    if (isNew) {
      const timer = setTimeout(() => dispatch(markSeen(id)), READING_MS);
      return () => clearTimeout(timer);
    }
  }, [dispatch, id, isNew]);
  return isNew;
};

export default useHint;
