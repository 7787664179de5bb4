import {range} from 'lodash-es';
import {gridLabel} from '../../../../music/grid';
import {param} from '../../../../music/params/spec';
import {counted} from '../../../../utils/counted';
import Field from '../../../common/Field';
import Section from '../../../common/Section';
import Segmented from '../../../common/Segmented';
import Sheet from '../../../common/Sheet';
import Toggle from '../../../common/Toggle';
import ToggleRow from '../../../common/ToggleRow';
import ValueSlider from '../../../common/ValueSlider';
import RateChoice from '../RateChoice';

const MODE_NAMES = {
  up: 'Up',
  down: 'Down',
  updown: 'Up-down',
  random: 'Random',
};
const MODES = Object.entries(MODE_NAMES).map(([value, label]) => ({
  value,
  label,
}));
const OCTAVES = range(1, 5).map(value => ({
  value,
  label: String(value),
  accessibilityLabel: counted(value, 'octave'),
}));
const GATE = param({
  key: 'gate',
  name: 'Gate',
  min: 0.05,
  max: 1,
  defaultValue: 0.6,
  unit: 'percent',
});

export const arpeggioSummary = ({mode, stepTicks, octaves, latch}) =>
  [
    MODE_NAMES[mode],
    gridLabel(stepTicks),
    counted(octaves, 'octave'),
    latch && 'Latch',
  ]
    .filter(Boolean)
    .join(' · ');

/** `keys` is from `useKeyboard`. */
const ArpeggiatorSheet = ({keys, color, onClose}) => {
  const bound = field => ({
    value: keys[field],
    onChange: value => keys.change({[field]: value}),
  });
  return (
    <Sheet
      title="Arpeggiator"
      subtitle="Plays the keys that you hold, one at a time"
      action={<Toggle label="Arpeggiator" {...bound('stepsOn')} />}
      onClose={onClose}>
      <Section title="Mode">
        <Segmented label="Mode" options={MODES} {...bound('mode')} />
      </Section>
      <Section title="Rate">
        <RateChoice {...bound('stepTicks')} />
      </Section>
      <Field label="Octaves">
        <Segmented label="Octaves" options={OCTAVES} {...bound('octaves')} />
      </Field>
      <ValueSlider spec={GATE} color={color} {...bound('gate')} />
      <ToggleRow
        title="Latch"
        subtitle="Keeps playing a chord until you play the next"
        {...bound('latch')}
      />
    </Sheet>
  );
};

export default ArpeggiatorSheet;
