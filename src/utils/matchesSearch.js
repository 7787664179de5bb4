import {deburr} from 'lodash-es';

const plain = text => deburr(text).toLowerCase();

/** Whether every typed word is somewhere in the text, whatever its case and accents. */
export const matchesSearch = (text, search) =>
  plain(search)
    .split(/\s+/)
    .every(word => plain(text).includes(word));
