import AudioLines from 'lucide-react-native/icons/audio-lines';
import {View} from 'react-native';
import {colors} from '../../../../theme';
import Row from '../../../common/Row';
import {depthLabel, rateLabel} from '../soundLabels';
import styles from './style';

const kindsFor = ({bits, sampleRateHz}) => [
  {
    kind: 'wav',
    title: 'Mixdown',
    subtitle: `WAV · ${depthLabel(bits)} · ${rateLabel(sampleRateHz)}`,
    icon: AudioLines,
    color: colors.amber,
  },
];

const ExportKinds = ({options, onChoose}) => (
  <View role="radiogroup" aria-label="What to export" style={styles.kinds}>
    {kindsFor(options).map(({kind, ...row}) => (
      <Row
        key={kind}
        {...row}
        checked={kind === options.kind}
        onPress={() => onChoose({kind})}
      />
    ))}
  </View>
);

export default ExportKinds;
