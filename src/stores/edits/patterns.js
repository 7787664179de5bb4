import {
  withNewPattern,
  withPatternCopy,
  withPatternInSlot,
  withPatternName,
  withoutPattern,
} from '../../music/patterns/patternEdits';
import {defineEdit} from '../slices/song';

export const patternAdded = defineEdit('patternAdded', withNewPattern);
export const patternCopied = defineEdit('patternCopied', withPatternCopy);
export const patternMoved = defineEdit('patternMoved', withPatternInSlot);
export const patternRenamed = defineEdit('patternRenamed', withPatternName);
export const patternDeleted = defineEdit('patternDeleted', withoutPattern);
