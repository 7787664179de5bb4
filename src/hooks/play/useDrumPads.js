import {useSelector} from 'react-redux';
import {padParamId} from '../../music/params/address';
import {bankCount} from '../../music/surfaces/padBank';
import {setRepeater} from '../../services/livePlay';
import {selectCurrentPad, selectKit} from '../../stores/selectors/play';
import usePadSelection from './usePadSelection';
import usePlaySetup from './usePlaySetup';
import useWhileShown from './useWhileShown';

const useDrumPads = trackId => {
  const [setup, change] = usePlaySetup(trackId);
  const padNote = useSelector(state => selectCurrentPad(state, trackId)?.note);
  const banks = useSelector(state =>
    bankCount(selectKit(state, trackId)?.pads ?? []),
  );
  useWhileShown(setRepeater, trackId, setup.stepsOn ? setup.stepTicks : null);

  const selectPad = usePadSelection(change);

  return {
    ...setup,
    change,
    padNote,
    banks,
    bank: Math.min(setup.bank, banks - 1),
    xParamId: setup.xParamId ?? padParamId(padNote, 'filterHz'),
    yParamId: setup.yParamId ?? padParamId(padNote, 'reverbSend'),
    xyFollowsPad: setup.xParamId === null && setup.yParamId === null,
    selectPad,
  };
};

export default useDrumPads;
