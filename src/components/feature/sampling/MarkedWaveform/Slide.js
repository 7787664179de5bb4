import {useSyncExternalStore} from 'react';
import {View} from 'react-native';
import styles from './style';

/**
 * Moves a drawn span with its viewport, by one transform. A `ViewportLayer` uses two opposite
 * scales, which a browser blurs at the hundredfold zoom that a long recording needs.
 */
const Slide = ({viewport, span, children}) => {
  const {x, pxPerTick} = useSyncExternalStore(
    viewport.subscribe,
    viewport.getView,
  );
  const transform = [
    {translateX: Math.round(span.fromTick * pxPerTick - x)},
    {scaleX: pxPerTick / span.pxPerTick},
  ];
  return <View style={[styles.slide, {transform}]}>{children}</View>;
};

export default Slide;
