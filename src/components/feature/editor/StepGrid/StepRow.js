import {isEqual} from 'lodash-es';
import {memo} from 'react';
import {View} from 'react-native';
import Touchable from '../../../common/Touchable';
import {pressedState} from '../../../common/Touchable/pressedState';
import StepFace from './StepFace';
import styles from './style';

const labelOf = (name, {step, hit}) =>
  `${name}, step ${step + 1}${hit?.lateTicks ? ', off the grid' : ''}`;

const Step = memo(
  ({row: {pitch, name}, cell, width, color, touches, cursorRef}) => {
    const spot = {pitch, step: cell.step};
    return (
      <Touchable
        ref={cursorRef}
        label={labelOf(name, cell)}
        tabIndex={cursorRef ? 0 : -1}
        style={[styles.target, {width}]}
        onFocus={() => touches.onFocus(spot)}
        onPressIn={touches.onPressIn}
        onPress={() => touches.onPress(spot)}
        onLongPress={cell.hit && (() => touches.onLongPress(spot))}
        {...pressedState(Boolean(cell.hit))}>
        <View
          style={[
            styles.step,
            cell.isAccented && styles.accented,
            cell.isSilent && styles.silent,
          ]}>
          {cell.hit && <StepFace hit={cell.hit} color={color} />}
        </View>
      </Touchable>
    );
  },
  isEqual,
);

/** Of all the grid's steps, only the one at `cursorStep` is a stop for the Tab key. */
const StepRow = ({cells, height, cursorStep, cursorRef, ...step}) => (
  <View style={[styles.row, {height}]}>
    {cells.map((cell, column) => (
      <Step
        key={column}
        cell={cell}
        cursorRef={cell.step === cursorStep ? cursorRef : undefined}
        {...step}
      />
    ))}
  </View>
);

export default memo(StepRow, isEqual);
