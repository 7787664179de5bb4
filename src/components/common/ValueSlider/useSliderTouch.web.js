import {useRef, useState} from 'react';

/** Whichever way a finger first goes this far decides between sliding and scrolling. */
const SLOP = 6;

/**
 * In a browser the slider follows any finger that lands on it, even one that is scrolling the page.
 * So its moves wait until the finger's way is known, and during a scroll its thumb is pinned.
 */
const useSliderTouch = control => {
  const undecided = useRef(null);
  const [isScrolling, setScrolling] = useState(false);

  const decide = ({nativeEvent: {changedTouches}}) => {
    const across = Math.abs(changedTouches[0].pageX - undecided.current?.pageX);
    const down = Math.abs(changedTouches[0].pageY - undecided.current?.pageY);
    if (Math.max(across, down) > SLOP) {
      undecided.current = null;
      if (down > across) {
        control.release({mayBeTap: false});
        setScrolling(true);
      }
    }
  };

  const finish = options => {
    undecided.current = null;
    control.release(options);
    setScrolling(false);
  };

  return {
    frameProps: {
      onTouchStart: ({nativeEvent: {changedTouches}}) => {
        const {pageX, pageY} = changedTouches[0];
        undecided.current = {pageX, pageY};
      },
      onTouchMove: decide,
    },
    sliderProps: {
      ...(isScrolling && {
        lowerLimit: control.travel,
        upperLimit: control.travel + 1e-6,
      }),
      onSlidingStart: control.hold,
      onValueChange: travel => undecided.current || control.moveTo(travel),
      onSlidingComplete: travel => {
        control.moveTo(travel);
        finish();
      },
      onResponderTerminate: () => finish({mayBeTap: false}),
    },
  };
};

export default useSliderTouch;
