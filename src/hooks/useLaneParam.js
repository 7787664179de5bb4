import {shallowEqual, useSelector} from 'react-redux';
import {paramName} from '../music/params/catalogue';
import {resolveParam} from '../music/params/resolve';
import {param, valueToTravel} from '../music/params/spec';
import {selectPluginParams, selectSong} from '../stores/selector';

/** A lane outlives its parameter, as when a plug-in is missing, and can still be seen and edited. */
const MISSING = param({
  key: '',
  name: 'Missing parameter',
  min: 0,
  max: 1,
  defaultValue: 0,
  unit: 'percent',
});

/** What a lane drives: `{name, spec, restingTravel}`, the last being the control's own position. */
const useLaneParam = ({trackId, target: {paramId}}) =>
  useSelector(state => {
    const question = [
      selectSong(state),
      {trackId, paramId},
      selectPluginParams(state),
    ];
    const {spec = MISSING, value = 0} = resolveParam(...question) ?? {};
    return {
      name: paramName(...question) ?? spec.name,
      spec,
      restingTravel: valueToTravel(value, spec),
    };
  }, shallowEqual);

export default useLaneParam;
