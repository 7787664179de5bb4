import {isEqual} from 'lodash-es';
import {useEffect, useMemo, useState} from 'react';
import {useManualGesture} from 'react-native-gesture-handler';
import {createFingers} from '../services/livePlay/fingers';

/** Gives `{gesture, heldPitches}` for a view that many fingers play, by the rules of `createFingers`. */
const useHeldKeys = (trackId, pitchAt, onPress, moreRules) => {
  const fingers = useMemo(() => createFingers(trackId), [trackId]);
  const [heldPitches, setHeldPitches] = useState([]);
  useEffect(
    () => () => {
      fingers.liftAll();
      setHeldPitches([]);
    },
    [fingers],
  );

  const rules = {pitchAt, onPress, glides: true, ...moreRules};
  const forEachFinger =
    act =>
    ({changedTouches}) => {
      changedTouches.forEach(finger => act(finger, rules));
      const pitches = fingers.pitches();
      setHeldPitches(before => (isEqual(before, pitches) ? before : pitches));
    };

  const gesture = useManualGesture({
    runOnJS: true,
    onTouchesDown: forEachFinger(fingers.land),
    onTouchesMove: forEachFinger(fingers.move),
    onTouchesUp: forEachFinger(fingers.lift),
    onTouchesCancel: forEachFinger(fingers.lift),
  });
  return {gesture, heldPitches};
};

export default useHeldKeys;
