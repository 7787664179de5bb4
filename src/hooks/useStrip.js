import {pick} from 'lodash-es';
import {shallowEqual, useSelector} from 'react-redux';
import {selectStrip} from '../stores/selectors/mixing';

const FIELDS = [
  'id',
  'type',
  'name',
  'color',
  'mute',
  'solo',
  'groupId',
  'frozen',
  'instrumentRef',
];

/**
 * A track or a bus without its levels, so that a moving fader renders nothing around it. Undefined
 * once it is deleted.
 */
const useStrip = stripId =>
  useSelector(state => {
    const strip = selectStrip(state, stripId);
    return strip && pick(strip, FIELDS);
  }, shallowEqual);

export default useStrip;
