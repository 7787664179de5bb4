import {useRef} from 'react';

/**
 * Gives `{frameProps, sliderProps}`, which join a slider to a control from `useValueControl`.
 *
 * A few points into a drag, the iOS slider's pan takes the touch over from its thumb. That reports a
 * second start and an early end, in no promised order, so a move takes hold of the control again.
 */
const useSliderTouch = control => {
  const touch = useRef(null);
  const hold = mayBeTap => {
    if (!touch.current) {
      touch.current = {mayBeTap};
      control.hold();
    }
  };
  return {
    frameProps: {},
    sliderProps: {
      tapToSeek: true,
      onSlidingStart: () => hold(true),
      onValueChange: travel => {
        hold(false);
        control.moveTo(travel);
      },
      onSlidingComplete: () => {
        control.release({...touch.current});
        touch.current = null;
      },
    },
  };
};

export default useSliderTouch;
