import {pick} from 'lodash-es';
import {controllerParamId} from '../../music/params/address';
import {CONTROLLER_PARAMS} from '../../music/params/controllerParams';
import {selectCurrentTrack, selectSong} from '../../stores/selector';
import {liveEngine} from '../AudioEngine';
import {STAMP} from '../AudioEngine/protocol/sequencer/transport';
import {keepEngineTold} from '../feed/keepEngineTold';

const DETAILS = {
  noteOn: ({id, pitch, value}) => ({id, pitch, velocity: value}),
  noteOff: ({id, pitch}) => ({id, pitch}),
  expression: ({id, bend, pressure, slide}) => ({id, bend, pressure, slide}),
  controller: ({id, value}) => ({
    paramId: controllerParamId(CONTROLLER_PARAMS[id].key),
    value,
  }),
};

/**
 * Hears all that fingers, MIDI, the arpeggiator and the repeater play, also while stopped:
 * `{kind, trackId, playing, countingIn, tick, pass, steadyTick, atSeconds}` with the details of its
 * kind. The stamp is what the player heard at that moment.
 */
export const onPlayed = listener =>
  liveEngine.onReport('played', report => {
    const {kind, strip} = report;
    const trackId = liveEngine.nodes.owner(strip)?.stripId;
    if (trackId) {
      const stamp = pick(report, Object.keys(STAMP));
      listener({kind, trackId, ...stamp, ...DETAILS[kind](report)});
    }
  });

/** Hears the list of pitches that sound on the current track, each time it changes. */
export const onSoundingPitches = listener =>
  liveEngine.onReport('soundingPitches', ({pitches}) => listener([...pitches]));

/** The live engine's number for the selected track, or 0. */
export const currentStripOf = state =>
  liveEngine.nodes.strip(selectSong(state) && selectCurrentTrack(state)?.id);

export const watchCurrentTrack = store =>
  keepEngineTold(store, currentStripOf, strip =>
    liveEngine.send('watchPitches', {strip}),
  );
