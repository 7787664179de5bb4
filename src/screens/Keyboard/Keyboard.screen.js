import {useNavigation} from '@react-navigation/native';
import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import Scissors from 'lucide-react-native/icons/scissors';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import EmptyState from '../../components/common/EmptyState';
import Hint from '../../components/common/Hint';
import ProjectFrame from '../../components/feature/frame/ProjectFrame';
import ScaleSheet from '../../components/feature/editor/ScaleSheet';
import SampleLibrarySheet from '../../components/feature/kits/SampleLibrarySheet';
import ArpeggiatorSheet from '../../components/feature/play/ArpeggiatorSheet';
import GridKeys from '../../components/feature/play/GridKeys';
import KeyboardTools from '../../components/feature/play/KeyboardTools';
import PianoKeys from '../../components/feature/play/PianoKeys';
import {velocityMenuItem} from '../../components/feature/play/velocityMenuItem';
import useKeyboard from '../../hooks/play/useKeyboard';
import useSheet from '../../hooks/useSheet';
import {Component} from '../../music/song/components';
import {keyVelocity} from '../../music/surfaces/touchValues';
import {soundName} from '../../music/tracks/soundName';
import {Route} from '../../navigator/config/routeName';
import {playSoundOnKeys} from '../../services/library/playSoundOnKeys';
import {selectSong} from '../../stores/selector';
import {selectKit} from '../../stores/selectors/play';
import styles from './Keyboard.style';

const KeyboardScreen = ({track}) => {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const keys = useKeyboard(track.id);
  const sheet = useSheet();
  const instrumentName = useSelector(state =>
    soundName(selectSong(state), track.id),
  );
  const hasSample = useSelector(state =>
    Boolean(selectKit(state, track.id)?.pads[0]?.sampleId),
  );
  const Keys = keys.layout === 'grid' ? GridKeys : PianoKeys;

  const chooseSample = {
    label: 'Play a sample',
    icon: AudioWaveform,
    onPress: () => sheet.open('library'),
  };
  const menuItems = [
    {...chooseSample, detail: 'Any sound, across the keys'},
    hasSample && {
      label: 'Edit the sample',
      icon: Scissors,
      onPress: () => navigation.navigate(Route.kitEditor),
    },
    velocityMenuItem(keys, 'a key is hardest at its front'),
  ];

  return (
    <ProjectFrame
      title={track.name}
      subtitle={keys.expressive ? `${instrumentName} · MPE` : instrumentName}
      menuItems={menuItems}
      picksTrack>
      {track.instrumentRef === Component.keys && !hasSample ? (
        <EmptyState
          icon={AudioWaveform}
          title="No sample on the keys"
          message="Choose a sound, and every key plays it at its own pitch."
          action={chooseSample}
        />
      ) : (
        <>
          <KeyboardTools keys={keys} onOpen={sheet.open} />
          <View style={styles.keys}>
            <Keys
              track={track}
              octave={keys.octave}
              expressive={keys.expressive}
              velocityOf={keys.fixedVelocity ? undefined : keyVelocity}
            />
            {keys.expressive && (
              <Hint
                id="mpe"
                text="Hold a key, then move sideways to bend it or up to brighten it"
              />
            )}
          </View>
        </>
      )}
      {sheet.name === 'scale' && <ScaleSheet onClose={sheet.close} />}
      {sheet.name === 'arpeggiator' && (
        <ArpeggiatorSheet
          keys={keys}
          color={track.color}
          onClose={sheet.close}
        />
      )}
      {sheet.name === 'library' && (
        <SampleLibrarySheet
          subtitle={`For the keys of ${track.name}`}
          onPick={([sound]) => dispatch(playSoundOnKeys(track.id, sound))}
          onClose={sheet.close}
        />
      )}
    </ProjectFrame>
  );
};

export default KeyboardScreen;
