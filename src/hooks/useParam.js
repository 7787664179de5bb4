import {useCallback, useEffect, useRef, useSyncExternalStore} from 'react';
import {shallowEqual, useDispatch, useSelector} from 'react-redux';
import {liveValueOf, onLiveValue} from '../services/mixing/liveValues';
import {touchParam} from '../services/mixing/paramTouches';
import {selectParam} from '../stores/selectors/params';

/**
 * Binds a control to the parameter at an address. Gives `{spec, value, isAutomated, isLearning}` and
 * the verbs of one touch: `begin(gestureId?)`, `move(value)` and `end()`.
 *
 * The value follows a playing lane, except under a finger. During MIDI Learn a touch only picks the
 * parameter. `spec` is null while the address names nothing.
 */
const useParam = ({trackId, paramId}) => {
  const dispatch = useDispatch();
  const touch = useRef(null);
  const address = {trackId, paramId};
  const stored = useSelector(
    state => selectParam(state, address),
    shallowEqual,
  );
  const liveValue = useSyncExternalStore(
    useCallback(
      listener => onLiveValue({trackId, paramId}, listener),
      [trackId, paramId],
    ),
    () => liveValueOf(address),
  );
  const value = liveValue ?? stored.value;

  const end = useCallback(() => {
    touch.current?.end();
    touch.current = null;
  }, []);
  // A control may leave the screen under a finger, and must not go on holding its parameter.
  useEffect(() => end, [end, trackId, paramId]);

  return {
    ...stored,
    value,
    begin: gestureId => {
      end();
      touch.current =
        stored.spec && dispatch(touchParam(address, value, gestureId));
    },
    move: nextValue => stored.isLearning || touch.current?.move(nextValue),
    end,
  };
};

export default useParam;
