/** What the user can ask of MIDI, as thunks. */
import {CHANNELS} from '../../music/midi/routes';
import {selectSettings} from '../../stores/selector';
import {selectOutputs} from '../../stores/selectors/midi';
import {midiOpened} from '../../stores/slices/midi';
import {settingsChanged} from '../../stores/slices/settings';
import {AudioEngine, liveEngine} from '../AudioEngine';
import {notify, notifyFailure} from '../notices';
import {Midi} from '.';

const CONTROL_CHANGE = 0xb0;
/** Sustain, all sound off and all notes off. */
const SILENCING_CCS = [64, 120, 123];

export const openMidi =
  ({mayAsk}) =>
  async dispatch => {
    try {
      const access = await Midi.open({mayAsk});
      const ports = access === 'granted' ? await Midi.listPorts() : [];
      dispatch(midiOpened({access, ports}));
    } catch (error) {
      dispatch(midiOpened({access: 'unsupported', ports: []}));
      notifyFailure('MIDI could not start', error);
    }
  };

export const pairBluetooth = () =>
  Midi.pairBluetooth().catch(error =>
    notifyFailure('Bluetooth devices could not be shown', error),
  );

/** Saves any of a port's `enabled`, `routes` and `sendsClock`. */
export const changePort = (portId, fields) => (dispatch, getState) => {
  const {midiPorts} = selectSettings(getState());
  const changed = {...midiPorts[portId], ...fields};
  dispatch(settingsChanged({midiPorts: {...midiPorts, [portId]: changed}}));
};

export const silenceChannel = (portNumber, channel) =>
  SILENCING_CCS.forEach(cc =>
    Midi.send(
      portNumber,
      Uint8Array.of(CONTROL_CHANGE | channel, cc, 0),
      AudioEngine.nowSeconds(),
    ),
  );

/** Silences every instrument, and every channel of every enabled output. */
export const panic = () => (dispatch, getState) => {
  liveEngine.send('panic');
  notify({title: 'All notes stopped'});
  for (const {number} of selectOutputs(getState()).filter(
    port => port.enabled,
  )) {
    CHANNELS.forEach(channel => silenceChannel(number, channel));
  }
};

/** The listener is called, up to ten times a second, while an input receives. */
export const onPortActivity = (portNumber, listener) =>
  liveEngine.onReport(
    'midiActivity',
    ({port}) => port === portNumber && listener(),
  );
