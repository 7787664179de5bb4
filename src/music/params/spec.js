import {clamp} from 'lodash-es';

/** How a control's travel, from 0 to 1, maps onto a parameter's range. */
export const CURVES = ['linear', 'log', 'stepped', 'squared', 'fader'];

/**
 * Describes a parameter. Needs key, name, min, max and defaultValue.
 * Units: 'dB', 'Hz', 'ms', 's', 'st', 'ct', 'ratio', 'percent' (of a value from 0 to 1),
 * 'pan' (−1 to 1), 'gain' (linear, shown in dB), or a plug-in's own text.
 */
export const param = fields => ({curve: 'linear', unit: '', ...fields});

/** A parameter whose value is an index into `choices`, a list of names. */
export const choiceParam = fields =>
  param({
    min: 0,
    max: fields.choices.length - 1,
    defaultValue: 0,
    curve: 'stepped',
    ...fields,
  });

export const travelToValue = (travel, {min, max, curve}) => {
  const t = clamp(travel, 0, 1);
  switch (curve) {
    case 'log':
      return t === 1 ? max : min * (max / min) ** t;
    case 'stepped':
      return Math.round(min + (max - min) * t);
    case 'squared':
      return min + (max - min) * t * t;
    case 'fader':
      return max - (max - min) * (1 - t) ** 2;
    default:
      return min + (max - min) * t;
  }
};

export const valueToTravel = (value, {min, max, curve}) => {
  if (max === min) {
    return 0;
  }
  const held = clamp(value, min, max);
  const share = (held - min) / (max - min);
  switch (curve) {
    case 'log':
      return Math.log(held / min) / Math.log(max / min);
    case 'squared':
      return Math.sqrt(share);
    case 'fader':
      return 1 - Math.sqrt(1 - share);
    default:
      return share;
  }
};
