/** Link finds its peers by UDP multicast, which no web page may use. */
export default {
  capabilities: {
    whyNoSync:
      'A browser cannot join Ableton Link. The iPhone and iPad app can.',
    whyNoRouting: 'Only on iPhone and iPad',
  },
  setEnabled: () => {
    throw new Error('A browser cannot join Ableton Link');
  },
  readHost: async () => null,
};
