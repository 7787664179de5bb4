import native from '@native/Sync';
import {defineModule} from '../defineModule';

/**
 * Tempo sync with peers, and the app that hosts this one. The core follows both by itself, through
 * its `OutsideClock`; this module only switches sync on and tells how things stand.
 *
 * Capabilities: `whyNoSync` and `whyNoRouting`, each null where that works, else words for the user.
 */
export const Sync = defineModule('Sync', native, {
  calls: [
    // (on)
    'setEnabled',
    // () => Promise of what the last `host` event said.
    'readHost',
  ],
  events: [
    // The number of other apps in the session.
    'peerCount',
    // The session's tempo, in BPM.
    'tempo',
    // `{name}` of the app that takes Kilnbeat's sound, where the name may be null; or null for none.
    'host',
  ],
});
