import {withProjectName} from '../../music/song/identity';
import {defineEdit} from '../slices/song';

/** Payload: `{name}`. */
export const projectRenamed = defineEdit('projectRenamed', withProjectName);

/** Payload: `{song}`, which is the open song with the files in it. */
export const filesImported = defineEdit(
  'filesImported',
  (before, {song}) => song,
);
