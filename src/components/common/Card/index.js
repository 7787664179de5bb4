import {View} from 'react-native';
import styles from './style';

/** Variants: 'plain', 'selected' and 'warning'. */
const Card = ({variant = 'plain', style, ...props}) => (
  <View style={[styles.plain, styles[variant], style]} {...props} />
);

export default Card;
