import ListMusic from 'lucide-react-native/icons/list-music';
import Plus from 'lucide-react-native/icons/plus';
import {View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import useLayout from '../../../../hooks/useLayout';
import usePlayheadTick from '../../../../hooks/usePlayheadTick';
import {rowsHeight} from '../../../../utils/arranger/rows';
import Chip from '../../../common/Chip';
import EmptyState from '../../../common/EmptyState';
import Hint from '../../../common/Hint';
import Playhead from '../../timeline/Playhead';
import ClipArea from '../ClipArea';
import SongRuler from '../SongRuler';
import TrackHeaders from '../TrackHeaders';
import styles, {HEADER_WIDTH, WIDE_HEADER_WIDTH} from './style';

/** The song as tracks by bars. */
const Timeline = ({arranger, onOpenClip}) => {
  const {rows, viewport, options, sheet} = arranger;
  const playheadTick = usePlayheadTick();
  const headerWidth = useLayout().isWide ? WIDE_HEADER_WIDTH : HEADER_WIDTH;
  const {view} = viewport;
  const scrolled = useAnimatedStyle(() => ({
    transform: [{translateY: -view.get().y}],
  }));
  const addTrack = {
    label: 'Add track',
    icon: Plus,
    onPress: () => sheet.open('addTrack'),
  };

  return (
    <View style={styles.timeline}>
      <SongRuler arranger={arranger} style={{marginLeft: headerWidth}} />
      <View style={styles.tracks}>
        <TrackHeaders arranger={arranger} width={headerWidth} />
        <ClipArea arranger={arranger} onOpenClip={onOpenClip} />
        {rows.length > 0 && (
          <Playhead
            viewport={viewport}
            tick={playheadTick}
            follows={options.follows}
            style={[styles.playhead, {left: headerWidth}]}
          />
        )}
        <View style={styles.overlay}>
          {rows.length > 0 ? (
            <Animated.View
              style={[styles.addTrack, {top: rowsHeight(rows)}, scrolled]}>
              <Chip {...addTrack} />
            </Animated.View>
          ) : (
            <EmptyState
              icon={ListMusic}
              title="No tracks yet"
              message="Start with drums, an instrument or a recording."
              action={addTrack}
            />
          )}
        </View>
      </View>
      {rows.length > 0 && (
        <Hint
          id="arranger"
          text="Tap a clip to edit it, drag it or its ends, or hold it for more."
        />
      )}
    </View>
  );
};

export default Timeline;
