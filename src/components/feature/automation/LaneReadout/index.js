import Label from '../../../common/Label';
import styles from './style';

/** The value being drawn in a lane, at whichever end is further from the finger at `tick`. */
const LaneReadout = ({viewport, tick, text}) => {
  const {x, width, pxPerTick} = viewport.getView();
  const isFingerLeft = tick * pxPerTick - x < width / 2;
  return (
    <Label
      variant="value"
      role="status"
      style={[styles.readout, isFingerLeft ? styles.right : styles.left]}>
      {text}
    </Label>
  );
};

export default LaneReadout;
