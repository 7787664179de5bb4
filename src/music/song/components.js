/** Component ids of the built-in devices. Any other id names a third-party plug-in. */
export const Component = {
  drum: 'internal-drum',
  keys: 'internal-keys',
  glaze: 'internal-glaze',
  midiOut: 'internal-midi-out',
  eq: 'internal-eq',
  compressor: 'internal-compressor',
  limiter: 'internal-limiter',
  filter: 'internal-filter',
  drive: 'internal-drive',
  chorus: 'internal-chorus',
  delay: 'internal-delay',
  reverb: 'internal-reverb',
};

const BUILT_IN = new Set(Object.values(Component));

export const isBuiltIn = componentId => BUILT_IN.has(componentId);
