import {View} from 'react-native';
import AccentFill from '../AccentFill';
import styles from './style';

/** `progress` runs from 0 to 1. */
const ProgressBar = ({progress, label = 'Progress', style}) => {
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}>
      <AccentFill style={{width: `${percent}%`}} />
    </View>
  );
};

export default ProgressBar;
