import {memo} from 'react';
import useDrawnSpan from '../../../../hooks/useDrawnSpan';
import useLaneParam from '../../../../hooks/useLaneParam';
import {counted} from '../../../../utils/counted';
import GridLines from '../../editor/GridLines';
import ViewportLayer from '../../timeline/ViewportLayer';
import ViewportSurface from '../../timeline/ViewportSurface';
import LaneCurve from '../LaneCurve';
import LaneLabels from '../LaneLabels';
import useLaneEditing from '../useLaneEditing';
import styles from './style';

/** A pattern's lane, to see and to edit. */
const AutomationLane = ({viewport, lane, color, height, grid}) => {
  const span = useDrawnSpan(viewport);
  const {name} = useLaneParam(lane);
  const editing = useLaneEditing();
  return (
    <>
      <ViewportSurface
        viewport={viewport}
        axis="x"
        label={`${name} lane, ${counted(lane.points.length, 'point')}`}
        style={[styles.lane, {height}]}
        {...editing.handlersFor({lane, height, ...grid})}>
        <ViewportLayer viewport={viewport} span={span} axis="x">
          <LaneCurve lane={lane} span={span} height={height} color={color}>
            <GridLines span={span} height={height} {...grid} />
          </LaneCurve>
        </ViewportLayer>
      </ViewportSurface>
      <LaneLabels viewport={viewport} lane={lane} editing={editing} />
    </>
  );
};

export default memo(AutomationLane);
