import {selectSettings} from '../../stores/selector';
import {portConnected, portDisconnected} from '../../stores/slices/midi';
import {stopAll} from '../../utils/stopAll';
import {watchStore} from '../../utils/watchStore';
import {openMidi} from './actions';
import {sendBindings} from './bindings';
import {followButtons} from './buttons';
import {playFromInputs} from './inputs';
import {followKnobs} from './knobs';
import {learnKnobs} from './learning';
import {playToOutputs} from './outputs';
import {Midi} from '.';

const selectNetworkOn = state => selectSettings(state).midiNetworkOn;

export const startMidiJobs = store => {
  store.dispatch(openMidi({mayAsk: false}));
  // Even turning the session off would make the system ask for the local network.
  if (selectNetworkOn(store.getState())) {
    Midi.setNetworkSession(true);
  }
  return stopAll(
    Midi.on('connect', port => store.dispatch(portConnected(port))),
    Midi.on('disconnect', port => store.dispatch(portDisconnected(port))),
    watchStore(store, selectNetworkOn, on => Midi.setNetworkSession(on)),
    playFromInputs(store),
    playToOutputs(store),
    sendBindings(store),
    followKnobs(store),
    followButtons(store),
    learnKnobs(store),
  );
};
