/** Stands in for sync peers, who are heard from only while sync is on. */
let emit;
let enabled = false;
let session = {peerCount: 0, tempo: 120};

const tell = () => {
  emit('peerCount', enabled ? session.peerCount : 0);
  emit('tempo', session.tempo);
};

/** Takes `{peerCount, tempo}`. */
export const setSession = changed => {
  session = changed;
  tell();
};

export const setHost = host => emit('host', host);

export default {
  capabilities: {whyNoSync: null, whyNoRouting: null},
  connect: emitEvent => (emit = emitEvent),
  setEnabled: on => {
    enabled = on;
    tell();
  },
  readHost: async () => null,
};
