import {resolveParam} from '../../music/params/resolve';
import {lanesOf} from '../../music/song/queries';
import {selectPluginParams, selectSong} from '../selector';
import {selectIsLearning, selectLearnAddress} from './midi';

const NO_PARAM = {
  spec: null,
  value: null,
  isAutomated: false,
  isLearning: false,
};

/** A fresh object each time, so compare it shallowly. */
export const selectParam = (state, address) => {
  const song = selectSong(state);
  const param = song && resolveParam(song, address, selectPluginParams(state));
  if (!param) {
    return NO_PARAM;
  }
  const isAutomated = lanesOf(song, address.trackId).some(
    ({target, points}) =>
      target.paramId === address.paramId && points.length > 0,
  );
  return {
    spec: param.spec,
    value: param.value,
    isAutomated,
    isLearning: selectIsLearning(state),
  };
};

/** During MIDI Learn: whether a control is the chosen one, and the `cc` that it has, if any. */
export const selectLearnMark = (state, {trackId, paramId}) => {
  const chosen = selectLearnAddress(state);
  return {
    isChosen: chosen?.trackId === trackId && chosen.paramId === paramId,
    cc: selectSong(state).midiMappings.find(
      mapping => mapping.trackId === trackId && mapping.target === paramId,
    )?.cc,
  };
};
