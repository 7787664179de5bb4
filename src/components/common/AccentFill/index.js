import {memo} from 'react';
import {colors} from '../../../theme';
import GradientFill from '../GradientFill';

const STOPS = [
  [0, colors.accent],
  [1, colors.accentEnd],
];

/** The accent gradient, from left to right or, with `vertical`, from the top down. */
const AccentFill = ({vertical, ...props}) => (
  <GradientFill
    stops={STOPS}
    x1={0}
    y1={0}
    x2={vertical ? 0 : 1}
    y2={vertical ? 1 : 0}
    {...props}
  />
);

export default memo(AccentFill);
