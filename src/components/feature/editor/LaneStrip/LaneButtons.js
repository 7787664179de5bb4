import DiamondPlus from 'lucide-react-native/icons/diamond-plus';
import Eraser from 'lucide-react-native/icons/eraser';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {useState} from 'react';
import {useDispatch, useStore} from 'react-redux';
import useLaneParam from '../../../../hooks/useLaneParam';
import {valueAtTick} from '../../../../music/automation/points';
import {formatPosition} from '../../../../music/formatPosition';
import {floorTick} from '../../../../music/grid';
import {travelToValue, valueToTravel} from '../../../../music/params/spec';
import {heardPatternTick} from '../../../../services/editing/patternPosition';
import {
  laneCleared,
  laneDeleted,
  pointsDrawn,
} from '../../../../stores/edits/lanes';
import {colors} from '../../../../theme';
import IconButton from '../../../common/IconButton';
import ValueSheet from '../../../common/ValueSheet';

const LOOK = {size: 18, color: colors.secondary};

/** One types a point at the playhead. The other empties the lane, or takes away one that is empty. */
const LaneButtons = ({lane, grid}) => {
  const dispatch = useDispatch();
  const {getState} = useStore();
  const {name, spec, restingTravel} = useLaneParam(lane);
  const [tick, setTick] = useState(null);
  const named = {trackId: lane.trackId, laneId: lane.id};
  const isEmpty = lane.points.length === 0;
  const addPoint = value =>
    dispatch(
      pointsDrawn({
        ...named,
        points: [{tick, value: valueToTravel(value, spec)}],
      }),
    );
  return (
    <>
      <IconButton
        {...LOOK}
        icon={DiamondPlus}
        label="Add a point at the playhead"
        onPress={() =>
          setTick(floorTick(heardPatternTick(getState()), grid.gridTicks))
        }
      />
      <IconButton
        {...LOOK}
        icon={isEmpty ? Trash2 : Eraser}
        label={isEmpty ? 'Remove lane' : 'Clear lane'}
        onPress={() => dispatch((isEmpty ? laneDeleted : laneCleared)(named))}
      />
      {tick !== null && (
        <ValueSheet
          title={`${name} at ${formatPosition(tick, grid.meter)}`}
          spec={spec}
          value={travelToValue(
            valueAtTick(lane.points, tick) ?? restingTravel,
            spec,
          )}
          onChange={addPoint}
          onClose={() => setTick(null)}
        />
      )}
    </>
  );
};

export default LaneButtons;
