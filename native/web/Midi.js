/** The Midi module on Web MIDI. Bluetooth and network ports are set up in the system's settings. */
let emit;
let access = null;
/** Every port seen so far. A port's number is its place here, from 1. */
const known = [];

/** An input and an output of one device may share an id. */
const portIdOf = ({type, id}) => `${type}:${id}`;

const adopt = port => {
  const portId = portIdOf(port);
  const number =
    known.findIndex(other => portIdOf(other) === portId) + 1 ||
    known.length + 1;
  known[number - 1] = port;
  if (port.type === 'input') {
    port.onmidimessage ??= ({data, timeStamp}) =>
      emit('message', {port: number, bytes: data, atSeconds: timeStamp / 1000});
  }
  return {
    portId,
    number,
    name: port.name || 'MIDI port',
    direction: port.type,
    kind: null,
  };
};

const refuse = () => {
  throw new Error('A browser cannot set up MIDI connections');
};

export default {
  capabilities: {
    pairsBluetooth: false,
    hostsNetworkSession: false,
    reachesEngine: false,
  },
  connect: emitEvent => (emit = emitEvent),

  open: async ({mayAsk}) => {
    if (!navigator.requestMIDIAccess) {
      return 'unsupported';
    }
    const {state} = await navigator.permissions.query({name: 'midi'});
    if (state !== 'granted' && !mayAsk) {
      return state;
    }
    try {
      access ??= await navigator.requestMIDIAccess();
    } catch (error) {
      return ['NotAllowedError', 'SecurityError'].includes(error.name)
        ? 'denied'
        : 'unsupported';
    }
    access.onstatechange = ({port}) =>
      emit(port.state === 'connected' ? 'connect' : 'disconnect', adopt(port));
    return 'granted';
  },

  listPorts: async () =>
    [...access.inputs.values(), ...access.outputs.values()].map(adopt),

  send: (number, bytes, atSeconds) => {
    const port = known[number - 1];
    if (port.state === 'connected') {
      port.send(bytes, atSeconds * 1000);
    }
  },

  pairBluetooth: refuse,
  setNetworkSession: refuse,
};
