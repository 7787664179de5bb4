import Spline from 'lucide-react-native/icons/spline';
import {memo} from 'react';
import {View} from 'react-native';
import useLaneParam from '../../../../hooks/useLaneParam';
import {colors} from '../../../../theme';
import Label from '../../../common/Label';
import Spot from '../../timeline/Spot';
import styles from './style';

const LaneHeader = ({track, lane, top}) => {
  const {name} = useLaneParam(lane);
  return (
    <Spot
      label={`${name} lane of ${track.name}`}
      point={{y: top}}
      style={[styles.header, styles.lane, {top}]}>
      <View style={styles.line}>
        <Spline size={13} color={track.color} />
        <Label variant="micro" lines={1} style={styles.name}>
          {track.name}
        </Label>
      </View>
      <Label variant="caption" color={colors.text} lines={2}>
        {name}
      </Label>
    </Spot>
  );
};

export default memo(LaneHeader);
