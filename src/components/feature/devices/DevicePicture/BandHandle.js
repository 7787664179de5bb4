import {clamp} from 'lodash-es';
import {useRef} from 'react';
import {View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import useParam from '../../../../hooks/useParam';
import {slotParamId} from '../../../../music/params/address';
import {travelToValue, valueToTravel} from '../../../../music/params/spec';
import {FREQUENCY_AXIS, handleAxisOf} from '../../../../music/pictures/spectra';
import {colors} from '../../../../theme';
import {newId} from '../../../../utils/newId';
import Label from '../../../common/Label';
import styles from './style';

const moveAlong = (param, axis, share) =>
  param.move(clamp(travelToValue(share, axis), param.spec.min, param.spec.max));

/** One band's point on the EQ's curve. Screen readers and keys use the band's knobs instead. */
const BandHandle = ({
  slot,
  band,
  values,
  number,
  isChosen,
  color,
  width,
  height,
  onTouch,
}) => {
  const addressOf = key => ({
    trackId: slot.trackId,
    paramId: slotParamId(slot.id, key),
  });
  const uprightAxis = handleAxisOf(band, values);
  const frequency = useParam(addressOf(band.hz));
  const upright = useParam(addressOf(uprightAxis.key));
  const x = valueToTravel(frequency.value, FREQUENCY_AXIS);
  const y = valueToTravel(upright.value, uprightAxis);

  const start = useRef(null);
  const drag = usePanGesture({
    runOnJS: true,
    minDistance: 0,
    onBegin: ({absoluteX, absoluteY}) => {
      const gestureId = newId();
      start.current = {
        left: absoluteX - x * width,
        bottom: absoluteY + y * height,
      };
      frequency.begin(gestureId);
      upright.begin(gestureId);
      onTouch();
    },
    onUpdate: ({absoluteX, absoluteY}) => {
      moveAlong(
        frequency,
        FREQUENCY_AXIS,
        (absoluteX - start.current.left) / width,
      );
      moveAlong(
        upright,
        uprightAxis,
        (start.current.bottom - absoluteY) / height,
      );
    },
    onFinalize: () => {
      frequency.end();
      upright.end();
    },
  });

  return (
    <GestureDetector gesture={drag}>
      <View
        aria-hidden
        style={[styles.handle, {left: x * width, top: (1 - y) * height}]}>
        <View
          style={[
            styles.grip,
            {borderColor: color},
            isChosen && styles.chosenGrip,
          ]}>
          <Label
            variant="control"
            color={isChosen ? colors.onAccent : colors.text}>
            {number}
          </Label>
        </View>
      </View>
    </GestureDetector>
  );
};

export default BandHandle;
