import {View} from 'react-native';
import usePeaks from '../../../../hooks/usePeaks';
import useSize from '../../../../hooks/useSize';
import Label from '../../../common/Label';
import styles from './style';
import Surface from './Surface';

/**
 * A waveform that zooms and scrolls, with a start, an end and any `marks` between them, all as
 * shares of the file. Dragging one calls `onTrim({startFrac, endFrac}, gestureId)` or
 * `onMarksChange(marks)`; a tap calls `onTap(frac)`. With marks the slices are numbered, and the one
 * at the index `litSlice` stands out.
 */
const MarkedWaveform = ({style, ...props}) => {
  const waveform = usePeaks(props.path);
  const [size, onLayout] = useSize();
  return (
    <View style={[styles.card, style]}>
      <View style={styles.inside} onLayout={onLayout}>
        {waveform.status === 'ready' && size.width > 0 ? (
          <Surface
            key={`${props.path} ${size.width}`}
            waveform={waveform}
            {...size}
            {...props}
          />
        ) : (
          <Label variant="caption" center style={styles.notice}>
            {waveform.message ?? 'Reading the sound…'}
          </Label>
        )}
      </View>
    </View>
  );
};

export default MarkedWaveform;
