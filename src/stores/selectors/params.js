import {resolveParam} from '../../music/params/resolve';
import {lanesOf} from '../../music/song/queries';
import {selectPluginParams, selectSong} from '../selector';

const NO_PARAM = {spec: null, value: null, isAutomated: false};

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
  return {spec: param.spec, value: param.value, isAutomated};
};
