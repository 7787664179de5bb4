import CircleDot from 'lucide-react-native/icons/circle-dot';
import Headphones from 'lucide-react-native/icons/headphones';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Spline from 'lucide-react-native/icons/spline';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import VolumeX from 'lucide-react-native/icons/volume-x';
import Zap from 'lucide-react-native/icons/zap';
import {memo} from 'react';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {soundName} from '../../../../music/tracks/soundName';
import {selectSong} from '../../../../stores/selector';
import {selectTrackState} from '../../../../stores/selectors/arranger';
import {colors} from '../../../../theme';
import Label from '../../../common/Label';
import LevelBar from '../../mixer/LevelBar';
import Spot from '../../timeline/Spot';
import {trackIcon} from '../../tracks/trackIcon';
import styles from './style';

const MARKS = {
  missingPlugin: {
    text: 'Missing plug-in',
    icon: TriangleAlert,
    color: colors.hot,
  },
  stoppedPlugin: {
    text: 'Plug-in failed',
    icon: TriangleAlert,
    color: colors.hot,
  },
  stale: {text: 'Frozen, stale', icon: Snowflake, color: colors.hot},
  frozen: {text: 'Frozen', icon: Snowflake, color: colors.sky},
  recording: {text: 'Recording', icon: CircleDot, color: colors.coral},
  muted: {text: 'Muted', icon: VolumeX, color: colors.secondary},
  launched: {text: 'In Perform', icon: Zap, color: colors.selectedText},
  solo: {text: 'Solo', icon: Headphones, color: colors.hot},
  armed: {text: 'Armed', icon: CircleDot, color: colors.coral},
};

const TrackHeader = ({track, top, isAutomated, isCurrent, isLifted}) => {
  const sound = useSelector(state => soundName(selectSong(state), track.id));
  const mark = MARKS[useSelector(state => selectTrackState(state, track))];
  const {text = sound, icon: Icon = trackIcon(track), color} = mark ?? {};
  return (
    <Spot
      point={{y: top}}
      label={`${track.name} track, ${text}`}
      selected={isCurrent}
      style={[
        styles.header,
        isCurrent && styles.current,
        isLifted && styles.lifted,
        {top},
      ]}>
      <View style={styles.line}>
        <Icon size={14} color={color ?? track.color} />
        <Label variant="control" lines={1} style={styles.name}>
          {track.name}
        </Label>
      </View>
      <View style={styles.line}>
        <Label variant="micro" color={color} lines={1} style={styles.name}>
          {text}
        </Label>
        {isAutomated && !mark && <Spline size={10} color={colors.secondary} />}
      </View>
      <LevelBar stripId={track.id} color={track.color} style={styles.level} />
    </Spot>
  );
};

export default memo(TrackHeader);
