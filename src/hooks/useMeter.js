import {pick} from 'lodash-es';
import {useState} from 'react';
import {shallowEqual, useSelector, useStore} from 'react-redux';
import {METERED_PARTS, meterNeedsChoice} from '../music/timing/meterEdits';
import {meterSet} from '../stores/edits/timing';
import {selectSong} from '../stores/selector';
import {newId} from '../utils/newId';

const selectMetered = state => pick(selectSong(state), METERED_PARTS);

/**
 * The time signature. Changes in a row all start from the song as it was before the first, so that
 * passing through 4/8 on the way to 7/8 leaves no trace. `keep` is null unless there is a choice.
 */
const useMeter = () => {
  const store = useStore();
  const metered = useSelector(selectMetered, shallowEqual);
  const [lastRun, setLastRun] = useState(null);
  const run = shallowEqual(lastRun?.after, metered) ? lastRun : null;
  const {timeSigNum, timeSigDen} = metered.project;

  const change = ({keep: chosen = run?.keep ?? 'sound', ...fields}) => {
    const {before, gestureId} = run ?? {before: metered, gestureId: newId()};
    const meter = {timeSigNum, timeSigDen, ...fields};
    const song = {...selectSong(store.getState()), ...before};
    const keep = meterNeedsChoice(song, meter) ? chosen : null;
    const payload = {...meter, keep: keep ?? 'bars', before};
    if (store.dispatch(meterSet(payload, gestureId))) {
      setLastRun({
        before,
        gestureId,
        keep,
        after: selectMetered(store.getState()),
      });
    }
  };

  return {timeSigNum, timeSigDen, keep: run?.keep ?? null, change};
};

export default useMeter;
