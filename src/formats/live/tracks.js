/** Live's tracks, from the channels of ./plan. `set` is `{nextId, sceneCount, project, trackIdOf}`. */
import {range} from 'lodash-es';
import {LIST_WRAPPER, OBJECT_IDS, colorIndex} from './common';
import {mixerOf, withTiming} from './mixer';
import {audioSequencer, midiSequencer} from './sequencers';
import {listed} from './xml';

const NO_DEVICES = {Devices: {}, SignalModulations: {}};
const FIRST_DEVICE_CHOSEN = {SelectedDevice: 0, SelectedEnvelope: 0};

const routing = (Target, UpperDisplayString, LowerDisplayString = '') => ({
  Target,
  UpperDisplayString,
  LowerDisplayString,
  MpeSettings: {ZoneType: 0, FirstNoteChannel: 1, LastNoteChannel: 15},
});

const outputOf = ({kind, groupId}) => {
  if (kind === 'master') {
    return routing('AudioOut/External/S0', 'Ext. Out', '1/2');
  }
  return groupId
    ? routing('AudioOut/GroupTrack', 'Group')
    : routing('AudioOut/Master', 'Master');
};

const trackOf = (channel, set, {mixer, beforeChain, chain}) => {
  const {Mixer, envelopes} = mixer ?? mixerOf(channel, set.nextId);
  return {
    ...OBJECT_IDS,
    IsContentSelectedInDocument: false,
    PreferredContentViewMode: 0,
    TrackDelay: {Value: 0, IsValueSampleBased: false},
    Name: {
      EffectiveName: channel.name,
      UserName: channel.name,
      Annotation: '',
      MemorizedFirstClipName: '',
    },
    Color: colorIndex(channel.color),
    AutomationEnvelopes: {Envelopes: {AutomationEnvelope: listed(envelopes)}},
    TrackGroupId: channel.groupId ? set.trackIdOf(channel.groupId) : -1,
    TrackUnfolded: !['master', 'return'].includes(channel.kind),
    DevicesListWrapper: LIST_WRAPPER,
    ClipSlotsListWrapper: LIST_WRAPPER,
    ViewData: '{}',
    TakeLanes: {TakeLanes: {}, AreTakeLanesFolded: true},
    LinkedTrackGroupId: -1,
    ...beforeChain,
    DeviceChain: {
      AutomationLanes: {
        AutomationLanes: {
          AutomationLane: listed([
            {
              ...FIRST_DEVICE_CHOSEN,
              IsContentSelectedInDocument: false,
              LaneHeight: 68,
            },
          ]),
        },
        AreAdditionalAutomationLanesFolded: false,
      },
      ClipEnvelopeChooserViewState: {
        ...FIRST_DEVICE_CHOSEN,
        PreferModulationVisible: false,
      },
      AudioInputRouting: routing('AudioIn/External/S0', 'Ext. In', '1/2'),
      MidiInputRouting: routing('MidiIn/External.All/-1', 'Ext: All Ins'),
      AudioOutputRouting: outputOf(channel),
      MidiOutputRouting: routing('MidiOut/None', 'None'),
      Mixer,
      ...chain,
    },
  };
};

const playingTrack = (channel, set, makeSequencer) =>
  trackOf(channel, set, {
    beforeChain: {
      SavedPlayingSlot: -1,
      SavedPlayingOffset: 0,
      Freeze: false,
      VelocityDetail: 0,
      NeedArrangerRefreeze: true,
      PostProcessFreezeClips: 0,
    },
    chain: {
      MainSequencer: makeSequencer(set, channel),
      FreezeSequencer: audioSequencer(set),
      DeviceChain: NO_DEVICES,
    },
  });

const slotlessSequencer = set => audioSequencer({...set, sceneCount: 0});

const busTrack = (channel, set, beforeChain) =>
  trackOf(channel, set, {
    beforeChain,
    chain: {DeviceChain: NO_DEVICES, FreezeSequencer: slotlessSequencer(set)},
  });

/** Gives the element's tag and content. */
export const listedTrack = (channel, set) => {
  switch (channel.kind) {
    case 'midi':
      return [
        'MidiTrack',
        {
          ...playingTrack(channel, set, midiSequencer),
          ReWireSlaveMidiTargetId: 0,
          PitchbendRange: 96,
        },
      ];
    case 'audio':
      return ['AudioTrack', playingTrack(channel, set, audioSequencer)];
    case 'group': {
      const slots = range(set.sceneCount).map(() => ({LomId: 0}));
      return [
        'GroupTrack',
        busTrack(channel, set, {Slots: {GroupTrackSlot: listed(slots)}}),
      ];
    }
    default:
      return ['ReturnTrack', busTrack(channel, set)];
  }
};

export const masterTrack = (channel, set) =>
  trackOf(channel, set, {
    mixer: withTiming(mixerOf(channel, set.nextId), set.project, set.nextId),
    chain: {
      FreezeSequencer: {AudioSequencer: listed([slotlessSequencer(set)])},
      DeviceChain: NO_DEVICES,
    },
  });

export const cueTrack = (master, set) =>
  trackOf({...master, levels: {volumeDb: 0, pan: 0}, automation: {}}, set, {
    chain: {DeviceChain: NO_DEVICES},
  });
