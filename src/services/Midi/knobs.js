/** The core plays learned controls by itself. This tells it of them, and stores where they go. */
import {clamp, map} from 'lodash-es';
import {parseParamId} from '../../music/params/address';
import {selectFolder} from '../../stores/selector';
import {selectInputs} from '../../stores/selectors/midi';
import {newId} from '../../utils/newId';
import {stopAll} from '../../utils/stopAll';
import {watchStore} from '../../utils/watchStore';
import {AudioEngine, liveEngine} from '../AudioEngine';
import {selectFed} from '../feed/feedLiveEngine';
import {paramTarget} from '../feed/paramTarget';
import {targetColumns} from '../feed/sequencer/targetColumns';
import {setTrackParam} from '../livePlay';
import {liveValueOf} from '../mixing/liveValues';
import {touchParam} from '../mixing/paramTouches';
import {keepSent} from './keepSent';

const GESTURE_PREFIX = 'knob-';

export const isHardwareGesture = gestureId =>
  gestureId.startsWith(GESTURE_PREFIX);

/** The mappings whose control exists. One whose port is not connected has no `port`. */
const bindingsOf = state => {
  const fed = selectFed(state);
  return fed.song.midiMappings.flatMap(mapping => {
    const address = {trackId: mapping.trackId, paramId: mapping.target};
    const port = selectInputs(state).find(
      ({portId}) => portId === mapping.portId,
    );
    const target = paramTarget(liveEngine, fed, address);
    return target ? [{...mapping, port: port?.number, address, target}] : [];
  });
};

const describeBindings = state => {
  const bindings = bindingsOf(state).filter(({port}) => port);
  const fields = {
    ports: map(bindings, 'port'),
    channels: map(bindings, 'channel'),
    ccs: map(bindings, 'cc'),
    pickUps: map(bindings, 'pickUp'),
    ...targetColumns(map(bindings, 'target')),
  };
  return [['setMidiBindings', fields]];
};

/** One turn of a knob, up to where it rests, is one touch and so one undo step. */
export const followKnobs = store => {
  let turns = [];
  const isAt =
    ({node, index}) =>
    ({target}) =>
      target.node === node && target.index === index;

  const begin = place => {
    const binding = bindingsOf(store.getState()).find(isAt(place));
    if (binding) {
      const {address, target} = binding;
      const startValue = liveValueOf(address) ?? target.value;
      const touch = store.dispatch(
        touchParam(address, startValue, GESTURE_PREFIX + newId()),
      );
      turns.push({address, target, touch});
    }
  };

  const move = report => {
    if (!turns.some(isAt(report))) {
      begin(report);
    }
    for (const {touch, target} of turns.filter(isAt(report))) {
      // As a 32-bit float, the end of a range may lie just outside it.
      touch.move(clamp(report.value, target.spec.min, target.spec.max));
    }
  };

  const end = ended => {
    turns = turns.filter(turn => !ended.includes(turn));
    for (const {address, touch} of ended) {
      touch.end();
      // The core ignored the song while the knob moved, and an undo may have come meanwhile.
      if (parseParamId(address.paramId).scope !== 'midi') {
        store.dispatch(setTrackParam(address.trackId, address.paramId));
      }
    }
  };

  return stopAll(
    keepSent(store, [selectFed, selectInputs], describeBindings),
    liveEngine.onReport('knobTurned', move),
    liveEngine.onReport('knobRested', place => end(turns.filter(isAt(place)))),
    AudioEngine.on('reset', () => end(turns)),
    watchStore(store, selectFolder, () => end(turns)),
  );
};
