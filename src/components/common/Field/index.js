import {View} from 'react-native';
import Label from '../Label';
import styles from './style';

/** A name with its control beside it, or under it where both do not fit on a line. */
const Field = ({label, children}) => (
  <View style={styles.field}>
    <Label>{label}</Label>
    {children}
  </View>
);

export default Field;
