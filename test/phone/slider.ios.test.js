import Slider from '@react-native-community/slider';
import {act, render, screen} from '@testing-library/react-native';
import ValueSlider from '../../src/components/common/ValueSlider';

const SPEC = {name: 'Mix', min: 0, max: 100, defaultValue: 10, curve: 'linear'};

const START = ['onSlidingStart'];
const END = ['onSlidingComplete'];
const to = travel => ['onValueChange', travel];

/** Gives the last value that the native slider's events set, and in how many undo steps. */
const slide = events => {
  const onChange = jest.fn();
  render(<ValueSlider spec={SPEC} value={40} onChange={onChange} />);
  act(() =>
    events.forEach(([name, travel]) =>
      screen.UNSAFE_getByType(Slider).props[name](travel),
    ),
  );
  return {
    value: onChange.mock.lastCall[0],
    undoSteps: new Set(onChange.mock.calls.map(([, id]) => id)).size,
  };
};

beforeEach(() => jest.useFakeTimers());

it.each([
  ['after', [START, to(0.5), START, END]],
  ['before', [START, END, to(0.5), START]],
])('follows a short drag whose thumb lets go %s its pan begins', (_, first) => {
  expect(slide([...first, to(0.51), END])).toEqual({
    value: expect.closeTo(51),
    undoSteps: 1,
  });
});

it('resets on a double tap', () => {
  expect(slide([START, END, START, END]).value).toBe(SPEC.defaultValue);
});
