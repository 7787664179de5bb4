export const BIT_DEPTHS = [16, 24, 32];
export const SAMPLE_RATES_HZ = [44100, 48000, 96000];

/** `span` is 'song' or 'loop'. */
export const DEFAULT_EXPORT = {
  kind: 'wav',
  span: 'song',
  bits: 24,
  sampleRateHz: 48000,
};
