import {clamp, groupBy, mapValues, maxBy, pickBy} from 'lodash-es';
import {CONTROLLER_PARAMS} from '../../music/params/controllerParams';
import {DEFAULT_BEND_SEMIS} from './constants';
import {stepsOf} from './steps';

const WIDEST_BEND_SEMIS = 24;

const RESTING_VALUES = Object.fromEntries(
  CONTROLLER_PARAMS.map(({key, defaultValue}) => [key, defaultValue]),
);

/** An instrument has one bend range, so bends are scaled to the widest that the part uses. */
const readBends = controls => {
  let semis = DEFAULT_BEND_SEMIS;
  const bends = controls.flatMap(({tick, key, value}) => {
    semis = key === 'bendSemis' ? value : semis;
    return key === 'bend' ? {tick, value, semis} : [];
  });
  const widest = maxBy(
    bends.filter(({value}) => value !== 0),
    'semis',
  );
  const bendSemis = clamp(
    widest?.semis ?? DEFAULT_BEND_SEMIS,
    1,
    WIDEST_BEND_SEMIS,
  );
  return {
    bendSemis,
    bends: bends.map(bend => ({
      tick: bend.tick,
      value: clamp((bend.value * bend.semis) / bendSemis, -1, 1),
    })),
  };
};

/**
 * Sorts out a part's controls. `settings` holds the volume and pan (keys cc7 and cc10) if they stay
 * put once the part has begun, and `controllers` holds the steps of all else that leaves its rest.
 */
export const readControls = (controls, firstNoteTick) => {
  const {bendSemis, bends} = readBends(controls);
  const byKey = {...groupBy(controls, 'key'), bend: bends};
  const heard = key => {
    const events = byKey[key] ?? [];
    const setUp = events.findLastIndex(({tick}) => tick <= firstNoteTick);
    return stepsOf(events.slice(Math.max(setUp, 0)));
  };
  const settings = Object.fromEntries(
    ['cc7', 'cc10']
      .filter(key => heard(key).length === 1)
      .map(key => [key, heard(key)[0].value]),
  );
  const [program, ...laterPrograms] = heard('program');
  const steps = mapValues(
    pickBy(byKey, (events, key) => key in RESTING_VALUES && !(key in settings)),
    (events, key) => stepsOf(events, RESTING_VALUES[key]),
  );
  return {
    program: program?.value ?? 0,
    lostPrograms: laterPrograms.length,
    bendSemis,
    settings,
    controllers: pickBy(steps, 'length'),
  };
};
