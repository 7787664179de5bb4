import native from '@native/Midi';
import {defineModule} from '../defineModule';

/**
 * MIDI ports, which carry only bytes and times. The core reads and writes the bytes, and times are
 * seconds on the clock of `AudioEngine.nowSeconds`.
 *
 * A port is `{portId, number, name, direction: 'input' | 'output', kind}`. Its `portId` stays the
 * same when it is plugged in again. Its `number`, from 1 up, names it to the engine. Its kind is
 * 'usb', 'bluetooth', 'network' or 'virtual', or null where the platform cannot tell.
 *
 * Capabilities: `pairsBluetooth`; `hostsNetworkSession`; and `reachesEngine`, if the module passes
 * `midiIn` and `midiOut` to and from the engine itself.
 */
export const Midi = defineModule('Midi', native, {
  calls: [
    // ({mayAsk}) => Promise of 'granted', 'denied', 'unsupported', or 'prompt' if it would have had
    // to ask the user.
    'open',
    // () => Promise of the ports that are connected now.
    'listPorts',
    // (number, bytes, atSeconds). One whole message.
    'send',
    // () => Promise. Shows the system's list of Bluetooth devices.
    'pairBluetooth',
    // (on)
    'setNetworkSession',
  ],
  events: [
    // A port.
    'connect',
    // A port.
    'disconnect',
    // {port: its number, bytes, atSeconds}, unless the module reaches the engine itself.
    'message',
  ],
});
