/** Channels count from 0 here, so this is the one that musicians call 10. */
export const DRUM_CHANNEL = 9;

export const Cc = {
  dataEntry: 6,
  slide: 74,
  nrpnLow: 98,
  nrpnHigh: 99,
  rpnLow: 100,
  rpnHigh: 101,
  resetAll: 121,
};

export const Meta = {
  trackName: 0x03,
  lyric: 0x05,
  marker: 0x06,
  port: 0x21,
  endOfTrack: 0x2f,
  tempo: 0x51,
  meter: 0x58,
};

export const Rpn = {bendRange: 0, mpeZone: 6};

export const BEND_CENTRE = 8192;
export const DEFAULT_BEND_SEMIS = 2;
export const MPE_BEND_SEMIS = 48;
export const MICROSECONDS_PER_MINUTE = 60e6;
