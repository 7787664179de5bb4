import {View} from 'react-native';
import AccentFill from '../AccentFill';
import styles from './style';

const BAR_HEIGHTS = [8, 16, 11];

/** A kiln's arch holding three level bars. */
const Mark = () => (
  <View aria-hidden style={styles.arch}>
    <AccentFill vertical />
    {BAR_HEIGHTS.map(height => (
      <View key={height} style={[styles.bar, {height}]} />
    ))}
  </View>
);

export default Mark;
