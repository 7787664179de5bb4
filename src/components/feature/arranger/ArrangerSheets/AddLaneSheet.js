import {useDispatch} from 'react-redux';
import {lanesOf} from '../../../../music/song/queries';
import {laneAdded} from '../../../../stores/edits/lanes';
import ParamPicker from '../../automation/ParamPicker';

const AddLaneSheet = ({
  arranger: {song, lanes},
  subject: {trackId},
  onClose,
}) => {
  const dispatch = useDispatch();
  const songLanes = lanesOf(song, trackId).filter(lane => !lane.patternId);
  const add = paramId => {
    dispatch(laneAdded({trackId, paramId}));
    lanes.show(trackId);
  };
  return (
    <ParamPicker
      trackId={trackId}
      title="Automate along the song"
      chosenIds={songLanes.map(lane => lane.target.paramId)}
      onPick={add}
      onClose={onClose}
    />
  );
};

export default AddLaneSheet;
