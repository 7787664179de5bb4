import {useNavigation} from '@react-navigation/native';
import Hand from 'lucide-react-native/icons/hand';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import {useDispatch, useSelector} from 'react-redux';
import Chip from '../../components/common/Chip';
import ListFrame from '../../components/common/ListFrame';
import MainButton from '../../components/common/MainButton';
import Section from '../../components/common/Section';
import ToggleRow from '../../components/common/ToggleRow';
import ConnectSection from '../../components/feature/midi/ConnectSection';
import MappingSection from '../../components/feature/midi/MappingSection';
import PortSections from '../../components/feature/midi/PortSections';
import {panic} from '../../services/Midi/actions';
import {selectSettings, selectSong} from '../../stores/selector';
import {
  selectCanLearn,
  selectInputs,
  selectOutputs,
} from '../../stores/selectors/midi';
import {learnSwitched} from '../../stores/slices/midi';
import {settingsChanged} from '../../stores/slices/settings';
import {colors} from '../../theme';
import {counted} from '../../utils/counted';
import styles from './MidiSettings.style';

const MidiSettingsScreen = () => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const inputs = useSelector(selectInputs);
  const outputs = useSelector(selectOutputs);
  const mpeEnabled = useSelector(state => selectSettings(state).mpeEnabled);
  const hasSong = useSelector(state => selectSong(state) !== null);
  const canLearn = useSelector(selectCanLearn);

  const learn = () => {
    dispatch(learnSwitched(true));
    navigation.goBack();
  };

  return (
    <ListFrame
      title="MIDI Settings"
      subtitle={`${counted(inputs.length, 'input')} · ${counted(outputs.length, 'output')}`}
      action={
        <Chip
          label="Panic"
          icon={OctagonX}
          style={styles.panic}
          onPress={() => dispatch(panic())}
        />
      }
      footer={
        canLearn && (
          <MainButton
            label="Start MIDI Learn"
            icon={WandSparkles}
            onPress={learn}
          />
        )
      }>
      <PortSections />
      <ConnectSection />
      <Section title="Expression">
        <ToggleRow
          icon={Hand}
          color={colors.violet}
          title="MPE"
          subtitle="Each note has its own bend, slide and pressure"
          value={mpeEnabled}
          onChange={on => dispatch(settingsChanged({mpeEnabled: on}))}
        />
      </Section>
      {hasSong && <MappingSection />}
    </ListFrame>
  );
};

export default MidiSettingsScreen;
