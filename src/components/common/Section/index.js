import {View} from 'react-native';
import Label from '../Label';
import styles from './style';

const Section = ({title, style, children}) => (
  <View style={[styles.section, style]}>
    <Label variant="section" role="heading" aria-level={2}>
      {title}
    </Label>
    {children}
  </View>
);

export default Section;
