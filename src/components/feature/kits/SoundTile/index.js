import {View} from 'react-native';
import {shade} from '../../../../theme';
import Waveform from '../../sampling/Waveform';
import styles from './style';

/** A small waveform for the head of a row, after a mark such as a number. */
const SoundTile = ({children, ...sound}) => (
  <View style={[styles.tile, {backgroundColor: shade(sound.color, 0.16)}]}>
    <View style={styles.mark}>{children}</View>
    {sound.path && (
      <View>
        <Waveform fills width={57} height={28} {...sound} />
      </View>
    )}
  </View>
);

export default SoundTile;
