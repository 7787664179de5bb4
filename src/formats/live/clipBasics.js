import {NO_FOLLOW_ACTION, OBJECT_IDS, colorIndex, grid} from './common';
import {listed} from './xml';

/**
 * What notes and audio have in common. The clip lies from `startBeat` to `endBeat`, and plays its
 * content between `from` and `to`; if it `loops`, it enters that stretch at `offset`.
 */
export const clipBasics = (clip, {Id, color, project}) => ({
  $: {Id, Time: clip.startBeat},
  ...OBJECT_IDS,
  CurrentStart: clip.startBeat,
  CurrentEnd: clip.endBeat,
  Loop: {
    LoopStart: clip.from,
    LoopEnd: clip.to,
    StartRelative: clip.offset,
    LoopOn: clip.loops,
    OutMarker: clip.to,
    HiddenLoopStart: clip.from,
    HiddenLoopEnd: clip.to,
  },
  Name: clip.name,
  Annotation: '',
  Color: colorIndex(color),
  LaunchMode: 0,
  LaunchQuantisation: 0,
  TimeSignature: {
    TimeSignatures: {
      RemoteableTimeSignature: listed([
        {
          Numerator: project.timeSigNum,
          Denominator: project.timeSigDen,
          Time: 0,
        },
      ]),
    },
  },
  Envelopes: {Envelopes: {}},
  ScrollerTimePreserver: {LeftTime: clip.from, RightTime: clip.to},
  TimeSelection: {AnchorTime: 0, OtherTime: 0},
  Legato: false,
  Ram: false,
  GrooveSettings: {GrooveId: -1},
  Disabled: false,
  VelocityAmount: 0,
  FollowAction: NO_FOLLOW_ACTION,
  Grid: grid(true),
  FreezeStart: 0,
  FreezeEnd: 0,
  IsWarped: clip.isWarped,
  TakeId: 1,
});
