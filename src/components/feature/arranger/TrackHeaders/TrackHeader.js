import {memo} from 'react';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {soundName} from '../../../../music/tracks/soundName';
import {selectSong} from '../../../../stores/selector';
import Label from '../../../common/Label';
import LevelBar from '../../mixer/LevelBar';
import Spot from '../../timeline/Spot';
import {trackIcon} from '../../tracks/trackIcon';
import styles from './style';

const TrackHeader = ({track, top, isCurrent}) => {
  const text = useSelector(state => soundName(selectSong(state), track.id));
  const Icon = trackIcon(track);
  return (
    <Spot
      point={{y: top}}
      label={`${track.name} track, ${text}`}
      style={[styles.header, isCurrent && styles.current, {top}]}>
      <View style={styles.line}>
        <Icon size={14} color={track.color} />
        <Label variant="control" lines={1} style={styles.name}>
          {track.name}
        </Label>
      </View>
      <Label variant="micro" lines={1}>
        {text}
      </Label>
      <LevelBar stripId={track.id} color={track.color} style={styles.level} />
    </Spot>
  );
};

export default memo(TrackHeader);
