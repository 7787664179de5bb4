import {memo} from 'react';
import {View} from 'react-native';
import {clipsWithin} from '../../../../utils/arranger/clipHits';
import GrowingTake from '../../sampling/GrowingTake';
import ClipShapes from './ClipShapes';
import ClipTitle from './ClipTitle';
import {drawsSameClips} from './drawsSameClips';
import styles, {CLIP_HEIGHT} from './style';

/** One track's clips, as far as they lie in `span`. */
const ClipLane = ({song, track, top, span, restingTick, selectedIds}) => (
  <View style={[styles.lane, {top, width: span.widthPx}]}>
    <ClipShapes song={song} track={track} span={span} />
    {clipsWithin(song, track.id, span).map(clip => (
      <ClipTitle
        key={clip.id}
        song={song}
        clip={clip}
        top={top}
        span={span}
        restingTick={restingTick}
        isSelected={selectedIds.has(clip.id)}
      />
    ))}
    {track.type === 'audio' && (
      <GrowingTake
        trackId={track.id}
        span={span}
        top={0}
        height={CLIP_HEIGHT}
      />
    )}
  </View>
);

export default memo(
  ClipLane,
  (before, after) =>
    before.top === after.top &&
    before.restingTick === after.restingTick &&
    before.selectedIds === after.selectedIds &&
    drawsSameClips(before, after),
);
