import {mappingLearned} from '../../stores/edits/midi';
import {
  selectInputs,
  selectIsLearning,
  selectLearnAddress,
} from '../../stores/selectors/midi';
import {learnTargetChosen} from '../../stores/slices/midi';
import {stopAll} from '../../utils/stopAll';
import {liveEngine} from '../AudioEngine';
import {keepEngineTold} from '../feed/keepEngineTold';
import {onParamTouch} from '../mixing/paramTouches';
import {notify} from '../notices';
import {isHardwareGesture} from './knobs';

/** While MIDI Learn is on, a touched control waits for the next hardware knob that moves. */
export const learnKnobs = store => {
  const choose = ({phase, address, gestureId}) => {
    if (
      phase === 'begin' &&
      selectIsLearning(store.getState()) &&
      !isHardwareGesture(gestureId)
    ) {
      store.dispatch(learnTargetChosen({...address}));
    }
  };

  const bind = ({port: portNumber, channel, cc}) => {
    const address = selectLearnAddress(store.getState());
    const port = selectInputs(store.getState()).find(
      ({number}) => number === portNumber,
    );
    store.dispatch(learnTargetChosen(null));
    if (address && port) {
      const {portId, name: portName} = port;
      const {trackId, paramId: target} = address;
      store.dispatch(
        mappingLearned({portId, portName, channel, cc, trackId, target}),
      );
      notify({
        tone: 'success',
        title: `Learned CC ${cc}`,
        detail: `${portName}, channel ${channel + 1}`,
      });
    }
  };

  return stopAll(
    onParamTouch(choose),
    keepEngineTold(store, selectLearnAddress, address =>
      liveEngine.send('findKnob', {on: address !== null}),
    ),
    // In one batch, so that none of the knob's moves slips through to the instrument.
    liveEngine.onReport('knobFound', knob =>
      liveEngine.batch(() => bind(knob)),
    ),
  );
};
