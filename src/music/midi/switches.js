/**
 * The buttons that hardware can press, with their names. In a mapping, a key takes the place of a
 * paramId. The transport's are addressed to the master.
 */
export const STRIP_SWITCHES = new Map([
  ['mute', 'Mute'],
  ['solo', 'Solo'],
]);

export const TRANSPORT_SWITCHES = new Map([
  ['play', 'Play'],
  ['stop', 'Stop'],
  ['record', 'Record'],
  ['loop', 'Loop'],
  ['metronome', 'Metronome'],
]);

export const isSwitch = key =>
  STRIP_SWITCHES.has(key) || TRANSPORT_SWITCHES.has(key);
