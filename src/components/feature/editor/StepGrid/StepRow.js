import {isEqual} from 'lodash-es';
import {memo} from 'react';
import {View} from 'react-native';
import {pressedState} from '../../../common/Touchable/pressedState';
import {activation} from '../../timeline/Spot/activation';
import StepFace from './StepFace';
import styles from './style';

const labelOf = (name, {step, hit}) =>
  `${name}, step ${step + 1}${hit?.lateTicks ? ', off the grid' : ''}`;

/** The page takes the touches. A step is a button only to a keyboard or a screen reader. */
const Step = memo(
  ({row: {pitch, name}, cell, width, color, cursorRef, onFocus, onTap}) => {
    const spot = {pitch, step: cell.step};
    return (
      <View
        ref={cursorRef}
        accessible
        role="button"
        aria-label={labelOf(name, cell)}
        tabIndex={cursorRef ? 0 : -1}
        style={[styles.target, {width}]}
        onFocus={() => onFocus(spot)}
        {...activation(() => onTap(spot))}
        {...pressedState(Boolean(cell.hit))}>
        <View
          style={[
            styles.step,
            cell.isAccented && styles.accented,
            cell.isSilent && styles.silent,
          ]}>
          {cell.hit && <StepFace hit={cell.hit} color={color} />}
          {cell.isPressed && <View style={[styles.cover, styles.pressed]} />}
        </View>
      </View>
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
