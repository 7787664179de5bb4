import Slider from '@react-native-community/slider';
import {View} from 'react-native';
import useValueControl from '../../../hooks/useValueControl';
import {colors} from '../../../theme';
import Label from '../Label';
import Touchable from '../Touchable';
import ValueSheet from '../ValueSheet';
import styles from './style';

/** A row of name, slider and value, which takes the props of `useValueControl`. */
const ValueSlider = ({
  color = colors.amber,
  nameWidth = 76,
  style,
  ...props
}) => {
  const control = useValueControl(props);
  return (
    <View style={[styles.row, style]}>
      <Label lines={2} style={{width: nameWidth}}>
        {control.label}
      </Label>
      <View style={styles.track} {...control.accessibility}>
        <Slider
          aria-hidden
          tapToSeek
          value={control.travel}
          onSlidingStart={control.hold}
          onValueChange={control.moveTo}
          onSlidingComplete={() => control.release()}
          minimumTrackTintColor={color}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={control.isHeld ? color : colors.heading}
          style={styles.slider}
        />
      </View>
      <Touchable
        label={`${control.text}: type a value for ${control.label}`}
        onPress={control.startTyping}
        style={styles.value}>
        <Label
          variant="value"
          lines={1}
          color={control.isHeld ? colors.selectedText : colors.secondary}>
          {control.text}
        </Label>
      </Touchable>
      {control.typing && <ValueSheet {...control.typing} />}
    </View>
  );
};

export default ValueSlider;
