import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import {View} from 'react-native';
import useCutSending from '../../../../hooks/sampling/useCutSending';
import Button from '../../../common/Button';
import Chip from '../../../common/Chip';
import ChipRow from '../../../common/ChipRow';
import MainButton from '../../../common/MainButton';
import styles from './style';

/** How the sound leaves the slicer, and where it goes. */
const Outputs = ({
  sound: {path, name, takeId},
  slicer,
  pad,
  isPlaying,
  onTogglePlay,
}) => {
  const {trim, gain, marks} = slicer;
  const {isSending, toKit, toClip, toPad} = useCutSending(
    {path, name, trim, gain, marks: pad ? [] : marks},
    takeId,
  );
  const option = (key, label) => (
    <Chip
      label={label}
      icon={slicer[key] ? Check : undefined}
      selected={slicer[key]}
      onPress={() => slicer.change({[key]: !slicer[key]})}
    />
  );

  return (
    <View style={[styles.stack, styles.outputs]}>
      <ChipRow wrap>
        <Chip
          iconOnly
          label={isPlaying ? 'Stop playing' : 'Play the whole sound'}
          icon={isPlaying ? Square : Play}
          onPress={onTogglePlay}
        />
        {option('normalises', 'Normalise')}
        {!pad && option('replays', 'Replay pattern')}
      </ChipRow>
      {pad ? (
        <MainButton
          label="Put it on the pad"
          disabled={isSending}
          onPress={() => toPad(pad)}
        />
      ) : (
        <>
          <Button
            label="Make an audio clip"
            disabled={isSending}
            onPress={toClip}
          />
          <MainButton
            label="Send to a new kit"
            disabled={isSending || slicer.isSearching}
            onPress={() => toKit(slicer.replays)}
          />
        </>
      )}
    </View>
  );
};

export default Outputs;
