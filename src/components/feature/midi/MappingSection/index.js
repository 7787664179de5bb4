import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import {useSelector} from 'react-redux';
import {selectSong} from '../../../../stores/selector';
import {colors} from '../../../../theme';
import Row from '../../../common/Row';
import Section from '../../../common/Section';
import MappingRow from '../MappingRow';

const MappingSection = () => {
  const mappings = useSelector(state => selectSong(state).midiMappings);
  return (
    <Section title="MIDI Learn">
      {mappings.length === 0 && (
        <Row
          icon={WandSparkles}
          color={colors.lime}
          title="Nothing learned yet"
          subtitle="With a controller connected, start MIDI Learn, tap any control, then move the hardware"
        />
      )}
      {mappings.map(mapping => (
        <MappingRow key={mapping.id} mapping={mapping} />
      ))}
    </Section>
  );
};

export default MappingSection;
