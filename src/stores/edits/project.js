import {withProjectName} from '../../music/song/identity';
import {defineEdit} from '../slices/song';

/** Payload: `{name}`. */
export const projectRenamed = defineEdit('projectRenamed', withProjectName);
