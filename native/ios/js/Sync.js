import {call, on, requestValue} from './bridge';

/** Inter-App Audio does not give a host's name. */
const hostOf = isHosted => (isHosted ? {name: null} : null);

export default {
  capabilities: {
    whyNoSync: call('Sync.mayMulticast')
      ? null
      : 'This build of Kilnbeat cannot find peers: it was made without Apple’s multicast entitlement.',
    whyNoRouting: null,
  },
  connect: emit => {
    on('Sync.peerCount', count => emit('peerCount', count));
    on('Sync.tempo', tempo => emit('tempo', tempo));
    on('Sync.host', isHosted => emit('host', hostOf(isHosted)));
  },

  setEnabled: isOn => call('Sync.setEnabled', isOn),
  readHost: async () => hostOf(await requestValue('Sync.readHost')),
};
