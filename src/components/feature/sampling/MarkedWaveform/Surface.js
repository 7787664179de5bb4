import useDrawnSpan from '../../../../hooks/useDrawnSpan';
import {
  edgeMovedTo,
  edgeNear,
  shortestSliceFrac,
} from '../../../../music/audio/edges';
import {TOUCH_SIZE} from '../../../../theme';
import {newId} from '../../../../utils/newId';
import Playhead from '../../timeline/Playhead';
import ViewportSurface from '../../timeline/ViewportSurface';
import Drawing from './Drawing';
import Slide from './Slide';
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

/** A marked waveform whose peaks and size are known. */
const Surface = ({
  waveform,
  width,
  height,
  startFrac,
  endFrac,
  marks = NO_MARKS,
  onTrim,
  onMarksChange,
  onTap,
  ...look
}) => {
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
    <ViewportSurface
      viewport={viewport}
      label="Waveform"
      style={styles.surface}
      onTap={({tick}) => onTap?.(tick / FILE_TICKS)}
      onDragStart={startDrag}>
      <Slide viewport={viewport} span={span}>
        <Drawing
          {...look}
          span={span}
          height={height}
          edges={edges}
          isNumbered={marks !== NO_MARKS}
        />
      </Slide>
      <Playhead viewport={viewport} tick={playhead} />
    </ViewportSurface>
  );
};

export default Surface;
