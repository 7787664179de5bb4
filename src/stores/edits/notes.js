import {doublePattern, setPatternBars} from '../../music/notes/patternLength';
import {
  addNotes,
  deleteNotes,
  duplicateNotes,
  pasteNotes,
} from '../../music/notes/placing';
import {quantizeNotes} from '../../music/notes/quantize';
import {
  humaniseNotes,
  makeLegato,
  moveNotes,
  resizeNotes,
  setNoteValues,
} from '../../music/notes/shaping';
import {paintSteps} from '../../music/notes/steps';
import {appendPattern} from '../../music/patterns/appendPattern';
import {withFields, withProjectFields} from '../../music/song/change';
import {defineEdit} from '../slices/song';

export const notesAdded = defineEdit('notesAdded', addNotes);
export const notesDeleted = defineEdit('notesDeleted', deleteNotes);
export const notesPasted = defineEdit('notesPasted', pasteNotes);
export const notesDuplicated = defineEdit('notesDuplicated', duplicateNotes);
export const notesMoved = defineEdit('notesMoved', moveNotes);
export const notesResized = defineEdit('notesResized', resizeNotes);
export const noteValuesSet = defineEdit('noteValuesSet', setNoteValues);
export const notesQuantized = defineEdit('notesQuantized', quantizeNotes);
export const notesMadeLegato = defineEdit('notesMadeLegato', makeLegato);
export const notesHumanised = defineEdit('notesHumanised', humaniseNotes);
export const stepsPainted = defineEdit('stepsPainted', paintSteps);

export const patternAppended = defineEdit('patternAppended', appendPattern);
export const patternBarsSet = defineEdit('patternBarsSet', setPatternBars);
export const patternDoubled = defineEdit('patternDoubled', doublePattern);

/** `swing` holds a swingPercent, a swingTicks or both. */
export const swingSet = defineEdit('swingSet', (song, {patternId, swing}) =>
  withFields(song, 'patterns', patternId, swing),
);

export const scaleChosen = defineEdit(
  'scaleChosen',
  (song, {scaleRoot, scaleName}) =>
    withProjectFields(song, {scaleRoot, scaleName}),
);
