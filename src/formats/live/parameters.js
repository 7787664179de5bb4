/** Parameters and their envelopes. `nextId()` numbers the targets of the whole set. */
import {LIST_WRAPPER, OBJECT_IDS, beats, timeline} from './common';
import {listed} from './xml';

/** An envelope's first event lies here, and gives its opening value. */
const BEFORE_THE_SONG = -63072000;

export const target = nextId => ({$: {Id: nextId()}, LockEnvelope: 0});

export const choice = (nextId, Manual) => ({
  LomId: 0,
  Manual,
  AutomationTarget: target(nextId),
});

export const toggle = (nextId, isOn) => ({
  ...choice(nextId, isOn),
  MidiCCOnOffThresholds: {Min: 64, Max: 127},
});

export const amount = (nextId, Manual, [Min, Max]) => ({
  LomId: 0,
  Manual,
  MidiControllerRange: {Min, Max},
  AutomationTarget: target(nextId),
  ModulationTarget: target(nextId),
});

/** `points` are `{tick, value}` in the parameter's own units. */
export const envelope = (parameter, points, eventTag = 'FloatEvent') => ({
  EnvelopeTarget: {PointeeId: parameter.AutomationTarget.$.Id},
  Automation: timeline({
    [eventTag]: listed(
      [
        {Time: BEFORE_THE_SONG, Value: points[0]?.value ?? parameter.Manual},
        ...points.map(({tick, value}) => ({Time: beats(tick), Value: value})),
      ].map($ => ({$})),
    ),
  }),
});

/** To Live, mixers and sequencers are devices too, and begin alike. */
export const deviceBasics = nextId => ({
  ...OBJECT_IDS,
  IsExpanded: true,
  On: toggle(nextId, true),
  ModulationSourceCount: 0,
  ParametersListWrapper: LIST_WRAPPER,
  Pointee: {$: {Id: nextId()}},
  LastSelectedTimeableIndex: 0,
  LastSelectedClipEnvelopeIndex: 0,
  LastPresetRef: {Value: {}},
  LockedScripts: {},
  IsFolded: false,
  ShouldShowPresetName: false,
  UserName: '',
  Annotation: '',
  SourceContext: {Value: {}},
});
