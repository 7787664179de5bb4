/** A track's sequencers hold its clips: one slot for each scene, and its stretch of the arrangement. */
import {range} from 'lodash-es';
import {audioClip} from './audioClip';
import {timeline} from './common';
import {midiClip} from './midiClip';
import {deviceBasics, target} from './parameters';
import {listed} from './xml';

const MONITORING_OFF = 2;
const UNSCROLLED = -(2 ** 30);
/** Pitch bend, pressure and the controllers. */
const CONTROLLER_TARGETS = 131;

const sequencer = ({nextId, sceneCount}, clipInScene = () => ({})) => ({
  ...deviceBasics(nextId),
  ClipSlotList: {
    ClipSlot: listed(
      range(sceneCount).map(scene => ({
        LomId: 0,
        ClipSlot: {Value: clipInScene(scene)},
        HasStop: true,
        NeedRefreeze: true,
      })),
    ),
  },
  MonitoringEnum: MONITORING_OFF,
});

const RECORDER = {IsArmed: false, TakeCounter: 1};

/** With no channel it is empty, as every track's freeze sequencer is. */
export const audioSequencer = (set, {clips = [], color} = {}) => ({
  ...sequencer(set),
  Sample: {
    ArrangerAutomation: timeline({
      AudioClip: clips.map(
        (clip, Id) => () => audioClip(clip, {...set, Id, color}),
      ),
    }),
  },
  ...Object.fromEntries(
    ['Volume', 'Transposition', 'GrainSize', 'Flux', 'SampleOffset'].map(
      name => [`${name}ModulationTarget`, target(set.nextId)],
    ),
  ),
  PitchViewScrollPosition: UNSCROLLED,
  SampleOffsetModulationScrollPosition: UNSCROLLED,
  Recorder: RECORDER,
});

export const midiSequencer = (set, {clips, slots, color}) => {
  // Every clip holds all of its pattern's notes, so only one is built at a time.
  const element = (clip, Id) => () => midiClip(clip, {...set, Id, color});
  return {
    ...sequencer(set, scene =>
      slots[scene] ? {MidiClip: element(slots[scene], 0)} : {},
    ),
    ClipTimeable: {
      ArrangerAutomation: timeline({MidiClip: clips.map(element)}),
    },
    Recorder: RECORDER,
    MidiControllers: Object.fromEntries(
      range(CONTROLLER_TARGETS).map(index => [
        `ControllerTargets.${index}`,
        target(set.nextId),
      ]),
    ),
  };
};
