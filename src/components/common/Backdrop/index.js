import {View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import Glow from '../Glow';
import styles from './style';

/** A whole screen: the glow from edge to edge, and its children inside the safe area. */
const Backdrop = ({glow = 'band', children}) => (
  <View style={styles.screen}>
    <Glow variant={glow} />
    <SafeAreaView style={styles.safe}>{children}</SafeAreaView>
  </View>
);

export default Backdrop;
