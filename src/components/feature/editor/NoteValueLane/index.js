import {memo} from 'react';
import {Path} from 'react-native-svg';
import {useSelector} from 'react-redux';
import useDrawnSpan from '../../../../hooks/useDrawnSpan';
import {formatValue} from '../../../../music/params/formatValue';
import {valueToTravel} from '../../../../music/params/spec';
import {
  selectSelectedNotes,
  selectUnselectedNotes,
} from '../../../../stores/selectors/editor';
import {colors} from '../../../../theme';
import {dotPath, rectPath} from '../../../../utils/svgPath';
import {xInSpan} from '../../../../utils/viewport/drawnArea';
import LaneReadout from '../../automation/LaneReadout';
import {yOfTravel} from '../../automation/laneScale';
import ViewportLayer from '../../timeline/ViewportLayer';
import ViewportSurface from '../../timeline/ViewportSurface';
import SpanCanvas from '../../timeline/SpanCanvas';
import useValueDrawing from './useValueDrawing';

const HEAD_PX = 5;
const STEM_PX = 2;

/** Stems too crowded for their heads are drawn bare, and only the tallest at each place. */
const stemsPath = (notes, {span, spec, height, stemInsetPx}) => {
  const heads = [];
  const topsByX = new Map();
  for (const note of notes) {
    const x = Math.round(xInSpan(span, note.startTick) + stemInsetPx);
    if (x > -HEAD_PX && x < span.widthPx + HEAD_PX) {
      const y = yOfTravel(valueToTravel(note[spec.key], spec), height);
      heads.push([x, y]);
      topsByX.set(x, Math.min(y, topsByX.get(x) ?? y));
    }
  }
  const shapes = [...topsByX].map(([x, y]) =>
    rectPath(x - STEM_PX / 2, y, STEM_PX, height - y),
  );
  if (heads.length * HEAD_PX < span.widthPx) {
    shapes.push(...heads.map(([x, y]) => dotPath(x, y, HEAD_PX)));
  }
  return shapes.join('');
};

/**
 * One stem for each note, as high as the field that `spec` describes. Given a `pitch`, it shows that
 * row alone. While notes are selected, only they can be drawn on.
 */
const NoteValueLane = ({
  viewport,
  patternId,
  spec,
  pitch,
  color,
  height,
  stemInsetPx = HEAD_PX,
}) => {
  const span = useDrawnSpan(viewport);
  const selected = useSelector(selectSelectedNotes);
  const unselected = useSelector(selectUnselectedNotes).filter(
    note => pitch === undefined || note.pitch === pitch,
  );
  const {handlers, shown} = useValueDrawing({
    patternId,
    notes: selected.length > 0 ? selected : unselected,
    spec,
    height,
    stemInsetPx,
  });
  const look = {span, spec, height, stemInsetPx};
  return (
    <ViewportSurface
      viewport={viewport}
      axis="x"
      label={`${spec.name} lane`}
      style={{height}}
      {...handlers}>
      <ViewportLayer viewport={viewport} span={span} axis="x">
        <SpanCanvas span={span} bottom={height}>
          <Path d={stemsPath(unselected, look)} fill={color} />
          <Path d={stemsPath(selected, look)} fill={colors.heading} />
        </SpanCanvas>
      </ViewportLayer>
      {shown && (
        <LaneReadout
          viewport={viewport}
          tick={shown.tick}
          text={formatValue(shown.value, spec)}
        />
      )}
    </ViewportSurface>
  );
};

export default memo(NoteValueLane);
