import native from '@native/Recorder';
import {defineModule} from '../defineModule';

/**
 * The microphone. Its sound goes straight into the core, so that recording (../takes), waveforms
 * and transients (../sampling) are the same on every platform.
 *
 * Capabilities: `opensSettings`, and `howToAllow`, a sentence on where the permission is given.
 */
export const Recorder = defineModule('Recorder', native, {
  calls: [
    // () => Promise of {channels: 1 or 2}, or of null if permission is denied. Asks for permission
    // if need be, then feeds the raw microphone to the live engine. It may already be on.
    'startInput',
    // () => Promise
    'stopInput',
    // (). Shows the app's page in the system's settings.
    'openSettings',
  ],
  events: [
    // The microphone was unplugged or taken away, and is off.
    'inputLost',
  ],
});
