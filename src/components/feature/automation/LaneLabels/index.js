import {View} from 'react-native';
import {useDispatch} from 'react-redux';
import useLaneParam from '../../../../hooks/useLaneParam';
import {formatValue} from '../../../../music/params/formatValue';
import {travelToValue, valueToTravel} from '../../../../music/params/spec';
import {pointMoved} from '../../../../stores/edits/lanes';
import Label from '../../../common/Label';
import ValueSheet from '../../../common/ValueSheet';
import LaneReadout from '../LaneReadout';
import styles from './style';

/** A lane's values in real units, over the part of it that is in view. `editing` is `useLaneEditing`'s. */
const LaneLabels = ({viewport, lane, editing: {shown, typed, stopTyping}}) => {
  const dispatch = useDispatch();
  const {name, spec} = useLaneParam(lane);
  const point = typed?.laneId === lane.id && lane.points[typed.index];
  const textOf = travel => formatValue(travelToValue(travel, spec), spec);
  return (
    <>
      <View style={styles.words}>
        <Label variant="micro">{textOf(1)}</Label>
        {lane.points.length === 0 && (
          <Label variant="caption" center lines={1} style={styles.advice}>
            Tap to add a point, or drag to draw
          </Label>
        )}
        <Label variant="micro">{textOf(0)}</Label>
      </View>
      {shown?.laneId === lane.id && (
        <LaneReadout
          viewport={viewport}
          tick={shown.tick}
          text={textOf(shown.value)}
        />
      )}
      {point && (
        <ValueSheet
          title={name}
          spec={spec}
          value={travelToValue(point.value, spec)}
          onChange={value =>
            dispatch(
              pointMoved({
                ...typed,
                tick: point.tick,
                value: valueToTravel(value, spec),
              }),
            )
          }
          onClose={stopTyping}
        />
      )}
    </>
  );
};

export default LaneLabels;
