import {MAX_NAME_LENGTH} from '../../music/limits';
import {Refusal} from '../../music/Refusal';
import {Files} from '../Files';

const HEAD_BYTES = 8192;

export class UnsupportedFile extends Refusal {
  constructor() {
    super('Unsupported file');
  }
}

/** The first bytes, by which a file's kind is known. */
export const headOf = path => Files.read(path, 0, HEAD_BYTES);

/** A name for the project, track or sound that a file becomes. */
export const nameFromFile = fileName =>
  fileName
    .replace(/\.[^.]*$/, '')
    .trim()
    .slice(0, MAX_NAME_LENGTH) || 'Untitled';
