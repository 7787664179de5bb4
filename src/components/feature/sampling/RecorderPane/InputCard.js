import {useCallback} from 'react';
import {View} from 'react-native';
import {formatDuration} from '../../../../music/audio/formatDuration';
import {onInputPeak} from '../../../../services/takes/microphone';
import {colors} from '../../../../theme';
import Card from '../../../common/Card';
import Label from '../../../common/Label';
import LiveLabel from '../../../common/LiveLabel';
import InputMeter from '../InputMeter';
import LiveWaveform from '../LiveWaveform';
import styles from './style';

/** What the microphone hears, and how long the `take` under way has run. */
const InputCard = ({take}) => {
  const watchElapsed = useCallback(
    show => {
      const update = () => show(formatDuration(take?.seconds() ?? 0));
      update();
      return onInputPeak(update);
    },
    [take],
  );
  return (
    <Card style={styles.card}>
      <View style={styles.status}>
        <View style={[styles.dot, take && styles.recordingDot]} />
        <Label
          variant="control"
          color={take ? colors.text : colors.secondary}
          style={styles.half}>
          {take ? 'Recording' : 'Listening'}
        </Label>
        <LiveLabel
          watch={watchElapsed}
          role="timer"
          aria-label="Elapsed time"
          style={styles.elapsed}
        />
      </View>
      <LiveWaveform
        key={Boolean(take)}
        color={take ? colors.amber : colors.faint}
      />
      <InputMeter />
    </Card>
  );
};

export default InputCard;
