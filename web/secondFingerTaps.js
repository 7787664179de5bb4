const PRESSABLE = '[role=button], [role=switch], [role=radio], [role=tab]';
const TAP_SLOP = 10;

/**
 * A browser makes no click while a second finger is down, yet musicians tap Record or Sustain while
 * they hold a chord. This makes those clicks.
 */
export const allowSecondFingerTaps = () => {
  const landings = new Map();
  let hadCompany = false;

  const onStart = ({touches, changedTouches}) => {
    hadCompany = touches.length > 1;
    if (touches.length === changedTouches.length) {
      landings.clear();
    }
    [...changedTouches].forEach(touch => landings.set(touch.identifier, touch));
  };

  const isTap = ({identifier, clientX, clientY}) => {
    const landing = landings.get(identifier);
    return (
      landing &&
      Math.hypot(clientX - landing.clientX, clientY - landing.clientY) <
        TAP_SLOP
    );
  };

  const onEnd = ({changedTouches}) => {
    if (hadCompany) {
      [...changedTouches]
        .filter(isTap)
        .forEach(({target}) => target.closest(PRESSABLE)?.click());
    }
  };

  addEventListener('touchstart', onStart, {capture: true, passive: true});
  addEventListener('touchend', onEnd, {passive: true});
};
