import {audioImporter} from './audioImporter';
import {midiImporter} from './midiImporter';

/**
 * An importer has `recognises(head)`, given a file's first bytes, and
 * `prepare({path, name, size}, {folder, signal, onProgress})`. That puts whatever audio the file
 * needs in `folder`, or throws a Refusal, and gives `(song, {setsTiming}) => {song, added, leftOut}`:
 * the song with the file in it, a few words on what came in, and a list of what did not. That
 * function may be async, and is called again if the song is edited meanwhile.
 */
export const IMPORTERS = [midiImporter, audioImporter];
