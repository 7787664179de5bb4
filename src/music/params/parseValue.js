import {clamp} from 'lodash-es';
import {dbToGain} from './decibels';

const NUMBER = /^([+-]?(?:\d+\.?\d*|\.\d+|inf|∞))(.*)$/;

/** For each unit, the endings that may follow a number and what each multiplies it by. */
const ENDINGS = new Map(
  Object.entries({
    gain: {db: 1},
    Hz: {k: 1000, khz: 1000},
    ms: {s: 1000},
    s: {ms: 0.001},
    ratio: {':1': 1},
    percent: {'': 0.01, '%': 0.01},
    pan: {'': 0.01, '%': 0.01, r: 0.01, l: -0.01},
  }),
);

/** A comma before exactly three digits groups thousands; any other is a decimal mark. */
const tidy = text =>
  text
    .toLowerCase()
    .replace(/\s/g, '')
    .replace(/[−–]/g, '-')
    .replace(/^([+-]?[1-9]\d{0,2}),(\d{3})(?!\d)/, '$1$2')
    .replace(',', '.');

/** Pan is shown with its side first: "L30" is "30l", and "C" is "0". */
const panAsNumber = text =>
  text
    .replace(/^c(ent(re|er))?$/, '0')
    .replace(/^([lr])(.*)$/, (all, side, amount) => `${amount || 100}${side}`);

const readNumber = (text, unit) => {
  const [, digits, ending] = NUMBER.exec(text) ?? [];
  const scales = new Map(
    Object.entries({'': 1, [tidy(unit)]: 1, ...ENDINGS.get(unit)}),
  );
  return scales.has(ending)
    ? Number(digits.replace(/inf|∞/, 'Infinity')) * scales.get(ending)
    : null;
};

/**
 * Reads what `formatValue` writes, and what people type instead: "4.2k", "-6", "l30".
 * Gives a value within the parameter's range, or null if the text is not one.
 */
export const parseValue = (typed, spec) => {
  const text = tidy(typed);
  if (spec.choices) {
    const index = spec.choices.findIndex(choice => tidy(choice) === text);
    return index < 0 ? null : spec.min + index;
  }
  const number = readNumber(
    spec.unit === 'pan' ? panAsNumber(text) : text,
    spec.unit,
  );
  if (number === null) {
    return null;
  }
  const value = spec.unit === 'gain' ? dbToGain(number) : number;
  return clamp(
    spec.curve === 'stepped' ? Math.round(value) : value,
    spec.min,
    spec.max,
  );
};
