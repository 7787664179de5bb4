import {formatValue} from '../../music/params/formatValue';
import {travelToValue, valueToTravel} from '../../music/params/spec';
import useParam from '../useParam';

/** One axis of the XY pad. Its `travel` and `moveTo(travel)` run from 0 to 1. */
const useXyAxis = address => {
  const {spec, value, begin, move, end} = useParam(address);
  return {
    name: spec?.name ?? 'Nothing chosen',
    text: spec ? formatValue(value, spec) : '',
    travel: spec ? valueToTravel(value, spec) : 0.5,
    begin,
    moveTo: travel => spec && move(travelToValue(travel, spec)),
    end,
  };
};

export default useXyAxis;
