import {View} from 'react-native';
import useMeter from '../../../../hooks/useMeter';
import {MAX_TIME_SIG_NUM, TIME_SIG_DENS} from '../../../../music/limits';
import Field from '../../../common/Field';
import Label from '../../../common/Label';
import Row from '../../../common/Row';
import Segmented from '../../../common/Segmented';
import Stepper from '../../../common/Stepper';
import styles from './style';

const COMMON_METERS = ['4/4', '3/4', '5/4', '6/8', '7/8', '12/8'].map(
  value => ({value, label: value}),
);
const NOTE_VALUES = TIME_SIG_DENS.map(value => ({value, label: `${value}`}));

const MeterControl = () => {
  const {timeSigNum, timeSigDen, keep, change} = useMeter();
  const meterName = `${timeSigNum}/${timeSigDen}`;

  const changeTo = name => {
    const [beats, noteValue] = name.split('/').map(Number);
    change({timeSigNum: beats, timeSigDen: noteValue});
  };

  return (
    <View>
      <Segmented
        label="Time signature"
        options={COMMON_METERS}
        value={meterName}
        onChange={changeTo}
      />
      <Field label="Beats in a bar">
        <Stepper
          label="beats in a bar"
          value={timeSigNum}
          min={1}
          max={MAX_TIME_SIG_NUM}
          onChange={beats => change({timeSigNum: beats})}
        />
      </Field>
      <Field label="Note value">
        <Segmented
          label="Note value"
          options={NOTE_VALUES}
          value={timeSigDen}
          onChange={noteValue => change({timeSigDen: noteValue})}
        />
      </Field>
      {keep && (
        <View role="radiogroup" aria-label="What to keep" style={styles.choice}>
          <Label variant="caption" role="alert">
            Some of the song does not fit its bars in {meterName}.
          </Label>
          <Row
            title="Keep the sound"
            subtitle="Only the bar lines move"
            checked={keep === 'sound'}
            onPress={() => change({keep: 'sound'})}
          />
          <Row
            title="Keep the bars"
            subtitle="What no longer fits is kept, but silent"
            checked={keep === 'bars'}
            onPress={() => change({keep: 'bars'})}
          />
        </View>
      )}
    </View>
  );
};

export default MeterControl;
