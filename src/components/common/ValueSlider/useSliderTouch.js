/** Gives `{frameProps, sliderProps}`, which join a slider to a control from `useValueControl`. */
const useSliderTouch = control => ({
  frameProps: {},
  sliderProps: {
    tapToSeek: true,
    onSlidingStart: control.hold,
    onValueChange: control.moveTo,
    onSlidingComplete: () => control.release(),
  },
});

export default useSliderTouch;
