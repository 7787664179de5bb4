import Svg from 'react-native-svg';
import styles from './style';

/** An SVG drawing in a `ViewportLayer`, as wide as a span and from `top` down to `bottom`. */
const SpanCanvas = ({span, top = 0, bottom, children}) => (
  <Svg
    aria-hidden
    width={span.widthPx}
    height={bottom - top}
    style={[styles.drawing, {top}]}>
    {children}
  </Svg>
);

export default SpanCanvas;
