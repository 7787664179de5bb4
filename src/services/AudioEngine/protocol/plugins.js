/** A unit is one loaded copy of a plug-in, by the number that it was loaded under. */
export default {
  enums: {UnitFault: ['failed', 'late', 'notANumber']},
  messages: {
    /** Gives a `plugin` device its unit. Until then an effect passes sound and an instrument is silent. */
    attachUnit: {
      node: 'u32',
      unit: 'u32',
      isInstrument: 'bool',
      inputChannels: 'i32',
      outputChannels: 'i32',
      latencyFrames: 'i32',
      supportsMpe: 'bool',
    },
    setUnitLatency: {node: 'u32', latencyFrames: 'i32'},
    detachUnit: {node: 'u32'},

    /** Report: the core has bypassed the unit for good. */
    unitFailed: {unit: 'u32', fault: 'UnitFault'},
    /** Report: the audio thread has let go of the unit, so it may be unloaded. */
    unitReleased: {unit: 'u32'},
  },
};
