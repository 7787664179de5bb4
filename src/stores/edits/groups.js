import {
  withGroup,
  withOutput,
  withoutGroup,
} from '../../music/mixing/groupEdits';
import {defineEdit} from '../slices/song';

export const groupAdded = defineEdit('groupAdded', withGroup);
export const groupDeleted = defineEdit('groupDeleted', withoutGroup);
export const outputChosen = defineEdit('outputChosen', withOutput);
