import {View} from 'react-native';
import useDrawnSpan from '../../../../hooks/useDrawnSpan';
import usePeaks from '../../../../hooks/usePeaks';
import useSize from '../../../../hooks/useSize';
import {
  edgeMovedTo,
  edgeNear,
  shortestSliceFrac,
} from '../../../../music/audio/edges';
import {TOUCH_SIZE} from '../../../../theme';
import {newId} from '../../../../utils/newId';
import Label from '../../../common/Label';
import Playhead from '../../timeline/Playhead';
import ViewportLayer from '../../timeline/ViewportLayer';
import ViewportSurface from '../../timeline/ViewportSurface';
import Drawing from './Drawing';
import styles from './style';
import useWaveformViewport, {FILE_TICKS} from './useWaveformViewport';

const REACH_PX = 22;
const NO_MARKS = [];

/** Drags whichever edge is within a finger's reach, and tells `onMove` where they all are. */
const dragOf = (edges, down, gapFrac, onMove) => {
  const index = edgeNear(
    edges,
    down.tick / FILE_TICKS,
    REACH_PX / down.pxPerTick / FILE_TICKS,
  );
  const move = ({tick}) => {
    const wanted = edges[index] + (tick - down.tick) / FILE_TICKS;
    const frac = edgeMovedTo(edges, index, wanted, gapFrac);
    onMove(edges.map((edge, at) => (at === index ? frac : edge)));
  };
  return index < 0 ? undefined : {index, move, end: move};
};

/**
 * A waveform that zooms and scrolls, with a start, an end and any `marks` between them, all as
 * shares of the file. Dragging one calls `onTrim({startFrac, endFrac}, gestureId)` or
 * `onMarksChange(marks)`; a tap calls `onTap(frac)`. With marks the slices are numbered, and the one
 * at the index `litSlice` stands out.
 */
const MarkedWaveform = ({
  path,
  color,
  gain,
  startFrac,
  endFrac,
  marks = NO_MARKS,
  litSlice,
  onTrim,
  onMarksChange,
  onTap,
  style,
}) => {
  const waveform = usePeaks(path);
  const [{width, height}, onLayout] = useSize();
  const {viewport, playhead} = useWaveformViewport(waveform, width);
  const span = useDrawnSpan(viewport);
  const edges = [startFrac, ...marks, endFrac];

  // The ends pass over marks, and win where their grips are drawn.
  const startDrag = down => {
    const gestureId = newId();
    const gapFrac = shortestSliceFrac(waveform);
    const end = dragOf([startFrac, endFrac], down, gapFrac, ([from, to]) =>
      onTrim({startFrac: from, endFrac: to}, gestureId),
    );
    const mark = dragOf(edges, down, gapFrac, moved =>
      onMarksChange(moved.slice(1, -1)),
    );
    const isMark = mark?.index > 0 && mark.index <= marks.length;
    return isMark && !(end && down.y > height - TOUCH_SIZE) ? mark : end;
  };

  return (
    <View style={[styles.card, style]}>
      <View style={styles.inside} onLayout={onLayout}>
        {waveform.status === 'ready' && height > 0 ? (
          <ViewportSurface
            viewport={viewport}
            label="Waveform"
            style={styles.surface}
            onTap={({tick}) => onTap?.(tick / FILE_TICKS)}
            onDragStart={startDrag}>
            <ViewportLayer viewport={viewport} span={span} axis="x">
              <Drawing
                {...{path, color, gain, span, height, edges, litSlice}}
                isNumbered={marks !== NO_MARKS}
              />
            </ViewportLayer>
            <Playhead viewport={viewport} tick={playhead} />
          </ViewportSurface>
        ) : (
          <Label variant="caption" center style={styles.notice}>
            {waveform.message ?? 'Reading the sound…'}
          </Label>
        )}
      </View>
    </View>
  );
};

export default MarkedWaveform;
