import {filter} from 'lodash-es';
import {isSwitch} from '../../music/midi/switches';
import {stripOf} from '../../music/song/queries';
import {stripMuted, stripSoloed} from '../../stores/edits/mixing';
import {loopToggled} from '../../stores/edits/timing';
import {selectSettings, selectSong} from '../../stores/selector';
import {settingsChanged} from '../../stores/slices/settings';
import {liveEngine} from '../AudioEngine';
import {stop, togglePlay, toggleRecord} from '../transport';
import {bindingsOf} from './bindings';

/** Each takes the strip and the settings, and gives the action. */
const PRESSES = {
  mute: ({id, mute}) => stripMuted({stripId: id, mute: !mute}),
  solo: ({id, solo}) => stripSoloed({stripId: id, solo: !solo}),
  play: togglePlay,
  stop,
  record: toggleRecord,
  loop: () => loopToggled(),
  metronome: (strip, {metronomeOn}) =>
    settingsChanged({metronomeOn: !metronomeOn}),
};

export const followButtons = store =>
  liveEngine.onReport('buttonPressed', button => {
    const state = store.getState();
    for (const {trackId, address} of filter(bindingsOf(state), button)) {
      if (isSwitch(address.paramId)) {
        const strip = stripOf(selectSong(state), trackId);
        store.dispatch(PRESSES[address.paramId](strip, selectSettings(state)));
      }
    }
  });
