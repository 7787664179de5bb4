import {partition} from 'lodash-es';
import {View} from 'react-native';
import {GRIDS} from '../../../../music/grid';
import Segmented from '../../../common/Segmented';
import styles from './style';

const [TRIPLETS, STRAIGHT] = partition(
  GRIDS.map(({ticks, label}) => ({value: ticks, label, style: styles.option})),
  ({label}) => label.endsWith('T'),
);

/** Takes a `value` in ticks and `onChange`. */
const RateChoice = ({label = 'Rate', ...props}) => (
  <View>
    <Segmented label={label} options={STRAIGHT} {...props} />
    <Segmented label={`${label}, triplets`} options={TRIPLETS} {...props} />
  </View>
);

export default RateChoice;
