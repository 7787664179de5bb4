/** How a set first looks. Live may refuse a set that leaves any of it out. */
import {LIST_WRAPPER, NO_SCALE, grid} from './common';
import {listed} from './xml';

const NOWHERE = -(2 ** 31);
const ORIGIN = {$: {X: 0, Y: 0}};

const lanes = (...types) => ({
  ExpressionLane: listed(
    types.map((Type, index) => ({Type, Size: 41, IsMinimized: index > 0})),
  ),
});

const alike = (names, value) =>
  Object.fromEntries(names.split(' ').map(name => [name, value]));

export const viewState = Locators => ({
  SongMasterValues: {SessionScrollerPos: ORIGIN},
  SignalModulations: {},
  GlobalQuantisation: 4,
  AutoQuantisation: 0,
  Grid: grid(true),
  ScaleInformation: NO_SCALE,
  InKey: false,
  SmpteFormat: 0,
  TimeSelection: {AnchorTime: 0, OtherTime: 0},
  SequencerNavigator: {
    BeatTimeHelper: {CurrentZoom: 0.25},
    ScrollerPos: ORIGIN,
    ClientSize: {$: {X: 1000, Y: 600}},
  },
  ...alike('IsContentSplitterOpen IsExpressionSplitterOpen', true),
  ExpressionLanes: lanes(0, 1, 2, 3),
  ContentLanes: lanes(4, 5),
  ViewStateFxSlotCount: 4,
  ViewStateSessionMixerHeight: 120,
  Locators,
  DetailClipKeyMidis: {},
  ...Object.fromEntries(
    ['Tracks', 'VisibleTracks', 'ReturnTracks', 'Scenes', 'CuePoints'].map(
      name => [`${name}ListWrapper`, LIST_WRAPPER],
    ),
  ),
  // The Arrangement, rather than the Session.
  ChooserBar: 0,
  Annotation: '',
  ...alike('SoloOrPflSavedValue SoloInPlace', true),
  CrossfadeCurve: 2,
  LatencyCompensation: 2,
  HighlightedTrackIndex: 0,
  GroovePool: {LomId: 0, Grooves: {}},
  AutomationMode: false,
  SnapAutomationToGrid: true,
  ArrangementOverdub: false,
  ColorSequenceIndex: 0,
  AutoColorPickerForPlayerAndGroupTracks: {NextColorIndex: 0},
  AutoColorPickerForReturnAndMasterTracks: {NextColorIndex: 0},
  ViewData: '{}',
  ResetNonautomatedMidiControllersOnClipStarts: true,
  MidiFoldIn: false,
  MidiFoldMode: 0,
  MultiClipFocusMode: false,
  MultiClipLoopBarHeight: 0,
  MidiPrelisten: false,
  LinkedTrackGroups: {},
  AccidentalSpellingPreference: 3,
  ...alike('PreferFlatRootNote UseWarperLegacyHiQMode', false),
  VideoWindowRect: {$: alike('Top Left Bottom Right', NOWHERE)},
  ShowVideoWindow: true,
  TrackHeaderWidth: 93,
  ...alike('ViewStateArrangerHasDetail ViewStateSessionHasDetail', true),
  ViewStateDetailIsSample: false,
  ViewStates: {
    ...alike('SessionIO SessionSends SessionReturns SessionMixer', 1),
    ...alike('SessionTrackDelay SessionCrossFade SessionShowOverView', 0),
    ...alike('ArrangerIO ArrangerReturns ArrangerMixer', 1),
    ArrangerTrackDelay: 0,
    ArrangerShowOverView: 1,
  },
});
