import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import styles from './style';

/** `box` is a shared value: `{fromTick, toTick, top, bottom}`, or null. */
const SelectionBox = ({viewport: {view}, box}) => {
  const place = useAnimatedStyle(() => {
    const area = box.get();
    if (!area) {
      return {opacity: 0};
    }
    const {x, y, pxPerTick} = view.get();
    return {
      opacity: 1,
      left: area.fromTick * pxPerTick - x,
      top: area.top - y,
      width: (area.toTick - area.fromTick) * pxPerTick,
      height: area.bottom - area.top,
    };
  });
  return <Animated.View style={[styles.box, place]} />;
};

export default SelectionBox;
