import {clipBasics} from './clipBasics';
import {listed} from './xml';

const INSIDE_THE_PROJECT = 3;
const MACOS_PATH = 2;
/** The warp mode that changes speed and pitch together, as a fitted loop does here. */
const RE_PITCH = 3;
/** Live's last warp marker lies this many beats after the one before, and sets the tempo from there. */
const LAST_MARKER_BEATS = 1 / 32;

const sampleRef = ({path, size, modifiedMs, frames, sampleRateHz}) => ({
  FileRef: {
    RelativePathType: INSIDE_THE_PROJECT,
    RelativePath: path,
    Path: path,
    Type: MACOS_PATH,
    LivePackName: '',
    LivePackId: '',
    OriginalFileSize: size,
    OriginalCrc: 0,
  },
  LastModDate: Math.floor(modifiedMs / 1000),
  SourceContext: {},
  SampleUsageHint: 0,
  DefaultDuration: frames,
  DefaultSampleRate: sampleRateHz,
});

/** A clip's own times are beats if it `isWarped`, and otherwise seconds. */
export const audioClip = (clip, place) => ({
  ...clipBasics(clip, place),
  SampleRef: sampleRef(clip.file),
  Onsets: {UserOnsets: {}, HasUserOnsets: false},
  WarpMode: RE_PITCH,
  GranularityTones: 30,
  GranularityTexture: 65,
  FluctuationTexture: 25,
  TransientResolution: 6,
  TransientLoopMode: 2,
  TransientEnvelope: 100,
  ComplexProFormants: 100,
  ComplexProEnvelope: 128,
  Sync: true,
  HiQ: true,
  Fade: clip.fadeIn > 0 || clip.fadeOut > 0,
  Fades: {
    FadeInLength: clip.fadeIn,
    FadeOutLength: clip.fadeOut,
    ClipFadesAreInitialized: true,
    CrossfadeInState: 0,
    FadeInCurveSkew: 0,
    FadeInCurveSlope: 0,
    FadeOutCurveSkew: 0,
    FadeOutCurveSlope: 0,
    IsDefaultFadeIn: false,
    IsDefaultFadeOut: false,
  },
  PitchCoarse: 0,
  PitchFine: 0,
  SampleVolume: clip.gain,
  WarpMarkers: {
    WarpMarker: listed(
      [0, LAST_MARKER_BEATS].map(BeatTime => ({
        $: {SecTime: BeatTime * clip.secondsPerBeat, BeatTime},
      })),
    ),
  },
  SavedWarpMarkersForStretched: {},
  MarkersGenerated: true,
  IsSongTempoMaster: false,
});
