import {fromByteArray, toByteArray} from 'base64-js';
import {parse, stringify} from 'devalue';

/** A module's state is any value that can be cloned, typed arrays included. */
export const stateToBlob = state =>
  fromByteArray(new TextEncoder().encode(stringify(structuredClone(state))));

export const blobToState = blob =>
  parse(new TextDecoder().decode(toByteArray(blob)));
