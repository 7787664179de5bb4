import {useRef} from 'react';
import {usePanGesture} from 'react-native-gesture-handler';

/** Whichever way a finger first goes this far decides between the control and a scroll. */
const SLOP = 4;
/** Further to the side than this, the drag gets finer. */
const FINE_FROM = 60;

/**
 * The up-and-down drag of a knob or a fader, for a control from `useValueControl`. `length` is the
 * distance that covers its whole travel.
 */
const useUprightDrag = (control, length) => {
  const drag = useRef({});
  return usePanGesture({
    runOnJS: true,
    activeOffsetY: [-SLOP, SLOP],
    failOffsetX: [-2 * SLOP, 2 * SLOP],
    onBegin: ({absoluteX}) => {
      drag.current = {
        travel: control.travel,
        startX: absoluteX,
        hasMoved: false,
      };
      control.hold();
    },
    onUpdate: ({changeY, translationX}) => {
      const fineness = Math.max(1, Math.abs(translationX) / FINE_FROM) ** 2;
      drag.current.hasMoved = true;
      drag.current.travel -= changeY / length / fineness;
      control.moveTo(drag.current.travel);
    },
    onFinalize: ({absoluteX}) => {
      const {hasMoved, startX} = drag.current;
      control.release({
        mayBeTap: !hasMoved && Math.abs(absoluteX - startX) < SLOP,
      });
    },
  });
};

export default useUprightDrag;
