import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {memo, useState} from 'react';
import {View} from 'react-native';
import IconButton from '../../../common/IconButton';
import PianoKeys from '../../play/PianoKeys';
import styles from './style';

const HIGHEST_OCTAVE = 7;

/** A few keys for trying an instrument while it is being set up. */
const AuditionKeys = ({track, style}) => {
  const [octave, setOctave] = useState(3);
  return (
    <View style={[styles.row, style]}>
      <IconButton
        icon={ChevronLeft}
        label="Octave down"
        disabled={octave === 0}
        onPress={() => setOctave(octave - 1)}
      />
      <View style={styles.keys}>
        <PianoKeys track={track} octave={octave} />
      </View>
      <IconButton
        icon={ChevronRight}
        label="Octave up"
        disabled={octave === HIGHEST_OCTAVE}
        onPress={() => setOctave(octave + 1)}
      />
    </View>
  );
};

export default memo(AuditionKeys);
