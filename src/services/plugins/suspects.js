/**
 * Plug-ins that may have taken the app down. A slot is marked before its plug-in loads and cleared
 * after, so a mark found on opening means that the app died in between.
 */
import murmur from 'imurmurhash';
import {Files} from '../Files';

export const DIED_LOADING = 'Kilnbeat closed while it was loading';
export const HUNG = 'It froze the sound';

const memoName = (folder, {id, componentId}) =>
  `suspect-${murmur([folder, id, componentId].join('\n')).result()}`;

/** A full disk must not keep a plug-in from loading, so this never fails. */
export const markSuspect = (folder, slot, reason) =>
  Files.writeMemo(memoName(folder, slot), reason).catch(() => {});

export const clearSuspect = (folder, slot) => markSuspect(folder, slot, '');

/** Why the slot is suspect, or ''. */
export const readSuspicion = (folder, slot) =>
  Files.readMemo(memoName(folder, slot));
