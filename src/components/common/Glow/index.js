import {memo} from 'react';
import {colors} from '../../../theme';
import GradientFill from '../GradientFill';
import styles from './style';

// The band stays dark enough for light text to keep a contrast of 4.5 on it.
const BAND = [
  [0, colors.black],
  [0.22, colors.screen],
  [0.42, colors.accentEnd, 0.66],
  [0.58, colors.ember, 0.66],
  [0.76, colors.screen],
  [1, colors.black],
];

const CORNER = [
  [0, colors.ember, 0.3],
  [0.5, colors.accentEnd, 0.08],
  [1, colors.accentEnd, 0],
];

/** The kiln's light behind a screen: a 'band' across lists, or a 'corner' where people edit. */
const Glow = ({variant}) =>
  variant === 'band' ? (
    <GradientFill stops={BAND} x1={0.3} y1={0.95} x2={0.66} y2={0.02} />
  ) : (
    <GradientFill
      radial
      stops={CORNER}
      cx={1}
      cy={0}
      fx={1}
      fy={0}
      r={1}
      style={styles.corner}
    />
  );

export default memo(Glow);
