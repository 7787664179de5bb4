import {useContext, useState} from 'react';
import {View} from 'react-native';
import {pressedState} from '../../../common/Touchable/pressedState';
import {TapContext} from '../ViewportSurface/TapContext';
import {activation} from './activation';
import styles from './style';

/**
 * A button on a `ViewportSurface`, which takes the touches itself. A screen reader or a keyboard
 * presses it by tapping the surface at `point`.
 */
const Spot = ({label, selected, point, style, ...props}) => {
  const tapAt = useContext(TapContext);
  const [isTouched, setTouched] = useState(false);
  const letGo = () => setTouched(false);
  return (
    <View
      accessible
      role="button"
      aria-label={label}
      style={[styles.spot, style, isTouched && styles.touched]}
      onTouchStart={() => setTouched(true)}
      onTouchMove={letGo}
      onTouchEnd={letGo}
      onTouchCancel={letGo}
      {...pressedState(selected)}
      {...activation(() => tapAt(point))}
      {...props}
    />
  );
};

export default Spot;
