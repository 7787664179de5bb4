import {hasTag} from '../bytes';

const hasOneOf = (head, offset, tags) =>
  tags.some(tag => hasTag(head, offset, tag));

/** WAV or AIFF, which the core reads by itself. */
export const isPcm = head =>
  (hasOneOf(head, 0, ['RIFF', 'RIFX', 'RF64', 'BW64']) &&
    hasTag(head, 8, 'WAVE')) ||
  (hasTag(head, 0, 'FORM') && hasOneOf(head, 8, ['AIFF', 'AIFC']));
