import useClipGestures from '../../../../hooks/arranger/useClipGestures';
import {routeByRow} from '../../../../utils/arranger/routeByRow';
import useLaneEditing from '../../automation/useLaneEditing';
import ViewportSurface from '../../timeline/ViewportSurface';
import Rows from './Rows';
import SelectionBox from './SelectionBox';
import styles from './style';

const ClipArea = ({arranger, onOpenClip}) => {
  const {viewport} = arranger;
  const {box, handlers} = useClipGestures(arranger, onOpenClip);
  const laneEditing = useLaneEditing();
  return (
    <ViewportSurface
      viewport={viewport}
      label="Clips"
      style={styles.area}
      {...routeByRow(arranger, handlers, laneEditing.handlersFor)}>
      <Rows arranger={arranger} laneEditing={laneEditing} />
      <SelectionBox viewport={viewport} box={box} />
    </ViewportSurface>
  );
};

export default ClipArea;
