import {useContext} from 'react';
import {View} from 'react-native';
import {pressedState} from '../../../common/Touchable/pressedState';
import {TapContext} from '../ViewportSurface/TapContext';
import {activation} from './activation';

/**
 * A button on a `ViewportSurface`, which takes the touches itself. A screen reader or a keyboard
 * presses it by tapping the surface at `point`.
 */
const Spot = ({label, selected, point, ...props}) => {
  const tapAt = useContext(TapContext);
  return (
    <View
      accessible
      role="button"
      aria-label={label}
      {...pressedState(selected)}
      {...activation(() => tapAt(point))}
      {...props}
    />
  );
};

export default Spot;
