import {useState} from 'react';
import {useSelector, useStore} from 'react-redux';
import {meterNeedsChoice} from '../music/timing/meterEdits';
import {meterSet} from '../stores/edits/timing';
import {selectSong} from '../stores/selector';
import {newId} from '../utils/newId';

/**
 * The time signature. Changes in a row all start from the song as it was before the first, so that
 * passing through 4/8 on the way to 7/8 leaves no trace. `keep` is null unless there is a choice.
 */
const useMeter = () => {
  const store = useStore();
  const song = useSelector(selectSong);
  const [lastRun, setLastRun] = useState(null);
  const run = lastRun?.result === song ? lastRun : null;
  const {timeSigNum, timeSigDen} = song.project;

  const change = ({keep: chosen = run?.keep ?? 'sound', ...fields}) => {
    const {source, gestureId} = run ?? {source: song, gestureId: newId()};
    const meter = {timeSigNum, timeSigDen, ...fields};
    const keep = meterNeedsChoice(source, meter) ? chosen : null;
    if (store.dispatch(meterSet({...meter, keep, source}, gestureId))) {
      const result = selectSong(store.getState());
      setLastRun({source, gestureId, keep, result});
    }
  };

  return {timeSigNum, timeSigDen, keep: run?.keep ?? null, change};
};

export default useMeter;
