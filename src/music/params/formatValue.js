import {gainToDb} from './decibels';
import {SILENT_DB} from './stripParams';

const MINUS = '−';
const SILENCE = `${MINUS}∞ dB`;

/** Uses a true minus, and never shows a negative zero. */
const fixed = (value, decimals) => {
  const digits = Math.abs(value).toFixed(decimals);
  return value < 0 && Number(digits) > 0 ? MINUS + digits : digits;
};

export const signed = (value, decimals) => {
  const text = fixed(value, decimals);
  return Number(text) > 0 ? `+${text}` : text;
};

/** About three figures. */
const figures = value => {
  const size = Math.abs(value);
  return fixed(value, size >= 99.95 ? 0 : size >= 9.995 ? 1 : 2);
};

/** A level at its floor is silence, so one just above it never rounds down to the floor. */
const formatLevel = (levelDb, floorDb) =>
  levelDb <= floorDb
    ? SILENCE
    : `${signed(Math.max(levelDb, floorDb + 0.1), 1)} dB`;

/** Where a range crosses zero, a plus is shown too. */
const inRange = (value, decimals, {min, max}) =>
  (min < 0 && max > 0 ? signed : fixed)(value, decimals);

const formatPan = pan => {
  const amount = Math.round(Math.abs(pan) * 100);
  return amount === 0 ? 'C' : `${pan < 0 ? 'L' : 'R'}${amount}`;
};

const FORMATS = new Map(
  Object.entries({
    dB: (db, spec) =>
      spec.curve === 'fader'
        ? formatLevel(db, spec.min)
        : `${inRange(db, 1, spec)} dB`,
    gain: gain => formatLevel(gainToDb(gain), SILENT_DB),
    Hz: hz => (hz >= 999.5 ? `${figures(hz / 1000)} kHz` : `${figures(hz)} Hz`),
    ms: ms =>
      ms >= 999.5
        ? `${figures(ms / 1000)} s`
        : `${fixed(ms, ms < 9.95 ? 1 : 0)} ms`,
    st: (semis, spec) =>
      `${inRange(semis, spec.curve === 'stepped' ? 0 : 1, spec)} st`,
    ct: (cents, spec) => `${inRange(cents, 0, spec)} ct`,
    ratio: ratio => `${fixed(ratio, 1)}:1`,
    percent: (share, spec) => `${inRange(share * 100, 0, spec)}%`,
    pan: formatPan,
  }),
);

/** A parameter's value as people read it, with its unit: "−2.5 dB", "4.20 kHz", "R24". */
export const formatValue = (value, spec) => {
  const choice = spec.choices?.[Math.round(value - spec.min)];
  if (choice !== undefined) {
    return choice;
  }
  if (FORMATS.has(spec.unit)) {
    return FORMATS.get(spec.unit)(value, spec);
  }
  const number = spec.curve === 'stepped' ? fixed(value, 0) : figures(value);
  return `${number}${spec.unit === '%' ? '' : ' '}${spec.unit}`.trim();
};
