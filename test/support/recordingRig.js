import {noteOff, noteOn} from '../../src/services/livePlay';
import {startRecordingJobs} from '../../src/services/recording/jobs';
import {startTransportJobs} from '../../src/services/transport/jobs';
import {settingsChanged} from '../../src/stores/slices/settings';
import {openLiveRig} from './liveRig';
import {fieldsIn} from './patterns';
import {buildSong} from './songs';

/** At this tempo a block of 128 frames is 10 ticks, so a player can hit any multiple of that. */
const TEMPO = 234.375;
const FRAMES_PER_TICK = 12.8;

/** A player at the real engine. Times are ticks since the rig was opened, counted on through loops. */
export const openRecordingRig = (description, settings) => {
  const rig = openLiveRig(buildSong({tempo: TEMPO, ...description}), {
    jobs: [startTransportJobs, startRecordingJobs],
  });
  rig.dispatch(settingsChanged({countInBars: 0, ...settings}));
  let now = 0;

  const waitUntil = time => {
    const frames = Math.round((time - now) * FRAMES_PER_TICK);
    now = time;
    return rig.render(frames);
  };

  const hit = (
    time,
    {pitch = 72, velocity, ticks = 100, trackId = 't0'} = {},
  ) => {
    waitUntil(time);
    const voice = noteOn(trackId, pitch, velocity);
    waitUntil(time + ticks);
    noteOff(voice);
    waitUntil(time + ticks + 10);
  };

  return {
    ...rig,
    waitUntil,
    hit,
    notes: (...names) => fieldsIn(rig.song(), ...names),
  };
};
