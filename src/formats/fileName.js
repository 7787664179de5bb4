import {MAX_NAME_LENGTH} from '../music/limits';

/** Unicode has a wide twin of every ASCII sign, this far on. */
const WIDE_OFFSET = 0xfee0;

const NOT_IN_A_NAME = /[\\/:*?"<>|]|^\.+|\.+$/g;
const UNPRINTABLE = /[\p{Cc}\p{Cs}]/gu;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

const widened = signs =>
  String.fromCharCode(
    ...Array.from(signs, sign => sign.charCodeAt(0) + WIDE_OFFSET),
  );

/** A user's name as one step of a path on any system. It still reads the same: A/B is A／B. */
export const fileNameFor = name =>
  name
    .slice(0, MAX_NAME_LENGTH)
    .replace(UNPRINTABLE, ' ')
    .trim()
    .replace(NOT_IN_A_NAME, widened)
    .replace(WINDOWS_DEVICE, '$1_') || 'Untitled';

/** The number keeps files in order, and two of one name apart. */
export const numberedFileName = (name, index, count) => {
  const digits = Math.max(String(count).length, 2);
  return `${String(index + 1).padStart(digits, '0')} ${fileNameFor(name)}`;
};
