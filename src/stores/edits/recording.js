import {changeNotes} from '../../music/notes/noteList';
import {putNotes} from '../../music/notes/placing';
import {capturePhrase} from '../../music/recording/capture';
import {recordStroke} from '../../music/recording/gestures';
import {resizeTake, startClipAt} from '../../music/recording/takes';
import {defineEdit} from '../slices/song';

export const takeStarted = defineEdit('takeStarted', startClipAt);
export const takeResized = defineEdit('takeResized', resizeTake);
export const notesRecorded = defineEdit('notesRecorded', putNotes);
export const strokeRecorded = defineEdit('strokeRecorded', recordStroke);
export const phraseCaptured = defineEdit('phraseCaptured', capturePhrase);

/** Gives a note that is being recorded its latest `fields`, unless it has been undone since. */
export const noteHeld = defineEdit(
  'noteHeld',
  (song, {patternId, noteId, fields}) =>
    changeNotes(song, {patternId, noteIds: [noteId]}, () => fields),
);
