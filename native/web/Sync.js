/** Link finds its peers by UDP multicast, which no web page may use. */
export default {
  capabilities: {
    whyNoSync:
      'A browser cannot join Ableton Link. Use Kilnbeat on iPhone or iPad for that.',
    whyNoRouting: 'Only on iPhone and iPad',
  },
  setEnabled: () => {
    throw new Error('A browser cannot join Ableton Link');
  },
  readHost: async () => null,
};
