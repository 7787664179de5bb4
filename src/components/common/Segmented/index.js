import {View} from 'react-native';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import styles from './style';

/** One choice among a few. Options are `{value, label, icon, iconOnly, disabled}`. */
const Segmented = ({label, options, value, onChange, style}) => (
  <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
    <ChipRow wrap>
      {options.map(({value: optionValue, ...option}) => (
        <Chip
          key={String(optionValue)}
          role="radio"
          selected={optionValue === value}
          onPress={() => onChange(optionValue)}
          {...option}
        />
      ))}
    </ChipRow>
  </View>
);

export default Segmented;
