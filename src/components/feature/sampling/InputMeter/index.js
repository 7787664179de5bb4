import {useEffect, useState} from 'react';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {
  AT_REST,
  afterPeak,
  meterShare,
} from '../../../../music/mixing/meterBallistics';
import {onInputPeak} from '../../../../services/takes/microphone';
import {colors} from '../../../../theme';
import Label from '../../../common/Label';
import Touchable from '../../../common/Touchable';
import styles from './style';

const HOT_DB = -9;
/** A converter's largest sample is a hair under full scale. */
const CLIP_LEVEL = 0.999;

/** The microphone's level, with a clip light that stays on until it is tapped. */
const InputMeter = () => {
  const level = useSharedValue({share: 0, color: colors.good});
  const [hasClipped, setClipped] = useState(false);

  useEffect(() => {
    let meter = AT_REST;
    return onInputPeak(peak => {
      meter = afterPeak(meter, peak);
      level.set({
        share: meterShare(meter.levelDb),
        color: meter.levelDb > HOT_DB ? colors.hot : colors.good,
      });
      if (peak >= CLIP_LEVEL) {
        setClipped(true);
      }
    });
  }, [level]);

  const reach = useAnimatedStyle(() => ({
    backgroundColor: level.get().color,
    transform: [{scaleX: level.get().share}],
  }));

  return (
    <View style={styles.row}>
      <Label variant="caption">Level</Label>
      <View style={styles.well}>
        <Animated.View style={[styles.fill, reach]} />
      </View>
      <Touchable
        label={
          hasClipped
            ? 'The input clipped: clear the light'
            : 'The input has not clipped'
        }
        onPress={() => setClipped(false)}
        style={styles.target}>
        <View style={[styles.light, hasClipped && styles.lit]}>
          <Label
            variant="control"
            color={hasClipped ? colors.onAccent : colors.secondary}>
            {hasClipped ? 'Clipped' : 'Clip'}
          </Label>
        </View>
      </Touchable>
    </View>
  );
};

export default InputMeter;
