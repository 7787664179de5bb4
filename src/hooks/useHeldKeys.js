import {isEqual} from 'lodash-es';
import {useEffect, useMemo, useState} from 'react';
import {useManualGesture} from 'react-native-gesture-handler';
import {createFingers} from '../services/livePlay/fingers';

/**
 * Gives `{gesture, heldPitches}` for a view that many fingers play, by the rules of `createFingers`.
 * `land` and `lift` take `{changedTouches}` from elsewhere.
 */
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

  const land = forEachFinger(fingers.land);
  const lift = forEachFinger(fingers.lift);
  const gesture = useManualGesture({
    runOnJS: true,
    onTouchesDown: land,
    onTouchesMove: forEachFinger(fingers.move),
    onTouchesUp: lift,
    onTouchesCancel: lift,
  });
  return {gesture, heldPitches, land, lift};
};

export default useHeldKeys;
