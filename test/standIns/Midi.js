/** Stands in for MIDI hardware: a test plugs in ports, replays messages, and reads what was sent. */
import engine from './AudioEngine';

let emit;
let lastNumber = 0;
const ports = new Map();

/** `{portId, bytes, atSeconds}` for each message that the app has sent. */
export const sentMidi = [];

/** A port gets a new number each time, as on a phone. */
export const plugIn = (portId, direction = 'input') => {
  const port = {
    portId,
    number: ++lastNumber,
    name: portId,
    direction,
    kind: 'usb',
  };
  ports.set(portId, port);
  emit('connect', port);
};

export const unplug = portId => {
  const port = ports.get(portId);
  ports.delete(portId);
  emit('disconnect', port);
};

export const playMidi = (portId, bytes, atSeconds = engine.nowSeconds()) =>
  emit('message', {port: ports.get(portId).number, bytes, atSeconds});

afterEach(() => {
  ports.clear();
  sentMidi.length = 0;
});

export default {
  capabilities: {
    pairsBluetooth: true,
    hostsNetworkSession: true,
    reachesEngine: false,
  },
  connect: emitEvent => (emit = emitEvent),
  open: async () => 'granted',
  listPorts: async () => [...ports.values()],
  send: (number, bytes, atSeconds) => {
    const port = [...ports.values()].find(each => each.number === number);
    sentMidi.push({portId: port?.portId, bytes: [...bytes], atSeconds});
  },
  pairBluetooth: async () => {},
  setNetworkSession: () => {},
};
