import {useEffect, useState} from 'react';
import {PointerType, useManualGesture} from 'react-native-gesture-handler';

const HOLD_MS = 450;

/**
 * Taps by any number of fingers at once, which `Pressable` cannot follow. Gives `{gesture, pressed}`,
 * the second being what `targetAt({x, y})` gave for each finger that is down and has not slid
 * `slopPx`. A press is no tap if `onHold` gives true for it.
 */
const useFingerTaps = ({targetAt, slopPx, onTap, onHold}) => {
  const [presses] = useState(() => new Map());
  const [pressed, setPressed] = useState([]);
  useEffect(
    () => () => presses.forEach(({timer}) => clearTimeout(timer)),
    [presses],
  );

  const show = () =>
    setPressed([...presses.values()].map(({target}) => target));
  const forget = ({id}) => {
    clearTimeout(presses.get(id)?.timer);
    if (presses.delete(id)) {
      show();
    }
  };
  const land = finger => {
    const target = targetAt(finger);
    const timer = setTimeout(() => onHold(target) && forget(finger), HOLD_MS);
    presses.set(finger.id, {...finger, target, timer});
    show();
  };
  const slide = finger => {
    const from = presses.get(finger.id) ?? finger;
    if (
      Math.hypot(
        finger.absoluteX - from.absoluteX,
        finger.absoluteY - from.absoluteY,
      ) >= slopPx
    ) {
      forget(finger);
    }
  };
  const lift = finger => {
    if (presses.has(finger.id)) {
      onTap(presses.get(finger.id).target);
      forget(finger);
    }
  };

  const gesture = useManualGesture({
    runOnJS: true,
    // In a browser the Enter key arrives as a touch, as well as pressing what has the focus.
    onTouchesDown: ({changedTouches, pointerType}) =>
      pointerType !== PointerType.KEY && changedTouches.forEach(land),
    onTouchesMove: ({changedTouches}) => changedTouches.forEach(slide),
    onTouchesUp: ({changedTouches}) => changedTouches.forEach(lift),
    onTouchesCancel: ({changedTouches}) => changedTouches.forEach(forget),
  });
  return {gesture, pressed};
};

export default useFingerTaps;
