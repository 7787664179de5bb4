import {CURVES} from '../../../music/params/spec';

/** The `PARAM_TARGETS` lists of a message, for results of `paramTarget`. A null one gets node 0. */
export const targetColumns = targets => {
  const column = read => targets.map(target => (target ? read(target) : 0));
  return {
    nodes: column(({node}) => node),
    indexes: column(({index}) => index),
    mins: column(({spec}) => spec.min),
    maxes: column(({spec}) => spec.max),
    curves: column(({spec}) => CURVES.indexOf(spec.curve)),
    storedValues: column(({value}) => value),
  };
};
