import {Text} from 'react-native';
import {MAX_FONT_SCALE, textStyles} from '../../../theme';
import styles from './style';

/** `variant` names one of the theme's text styles. Text past `lines` ends in an ellipsis. */
const Label = ({variant = 'body', color, lines, center, style, ...props}) => (
  <Text
    maxFontSizeMultiplier={MAX_FONT_SCALE}
    numberOfLines={lines}
    style={[
      textStyles[variant],
      color && {color},
      center && styles.center,
      style,
    ]}
    {...props}
  />
);

export default Label;
