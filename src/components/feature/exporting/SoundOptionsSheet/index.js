import {useSelector} from 'react-redux';
import {
  BIT_DEPTHS,
  SAMPLE_RATES_HZ,
} from '../../../../services/exporting/options';
import {selectProject} from '../../../../stores/selector';
import Label from '../../../common/Label';
import Section from '../../../common/Section';
import Segmented from '../../../common/Segmented';
import Sheet from '../../../common/Sheet';
import {SPAN_LABELS, depthLabel, rateLabel} from '../soundLabels';

const ABOUT_DEPTH = {
  16: 'Dithered, for CDs and small files.',
  24: 'The usual choice for mastering and streaming.',
  32: 'Never clips and is never lowered, for further mixing.',
};

const SoundOptionsSheet = ({options, onChoose, onClose}) => {
  const {loopStartBar, loopEndBar} = useSelector(selectProject);
  const choice = (key, title, values, labelOf, about) => (
    <Section title={title}>
      <Segmented
        label={title}
        options={values.map(value => ({value, label: labelOf(value)}))}
        value={options[key]}
        onChange={value => onChoose({[key]: value})}
      />
      {about && <Label variant="caption">{about}</Label>}
    </Section>
  );
  const span =
    options.span === 'loop'
      ? `Bars ${Math.floor(loopStartBar) + 1} to ${Math.ceil(loopEndBar)}`
      : 'Bar 1 to the last clip’s end';
  return (
    <Sheet title="Audio options" onClose={onClose}>
      {choice(
        'span',
        'Range',
        Object.keys(SPAN_LABELS),
        value => SPAN_LABELS[value],
        `${span}, then until the tails die away.`,
      )}
      {choice(
        'bits',
        'Bit depth',
        BIT_DEPTHS,
        depthLabel,
        ABOUT_DEPTH[options.bits],
      )}
      {choice('sampleRateHz', 'Sample rate', SAMPLE_RATES_HZ, rateLabel)}
    </Sheet>
  );
};

export default SoundOptionsSheet;
