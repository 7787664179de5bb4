import {useCallback} from 'react';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {formatValue} from '../../../../music/params/formatValue';
import {onGainReduction} from '../../../../services/mixing/gainReduction';
import Label from '../../../common/Label';
import LiveLabel from '../../../common/LiveLabel';
import styles from './style';

const FULL_SCALE_DB = 24;

/** How far a compressor or a limiter is turning its sound down. */
const ReductionMeter = ({slotId}) => {
  const share = useSharedValue(0);
  const drop = useAnimatedStyle(() => ({transform: [{scaleY: share.get()}]}));
  const watch = useCallback(
    show =>
      onGainReduction(slotId, ({reductionDb}) => {
        share.set(Math.sqrt(reductionDb / FULL_SCALE_DB));
        show(formatValue(-reductionDb, {unit: 'dB'}));
      }),
    [slotId, share],
  );
  return (
    <View role="group" aria-label="Gain reduction" style={styles.meter}>
      <Label variant="micro">Reduction</Label>
      <View style={styles.well}>
        <Animated.View style={[styles.bar, drop]} />
      </View>
      <LiveLabel watch={watch} style={styles.reading} />
    </View>
  );
};

export default ReductionMeter;
