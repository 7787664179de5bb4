/**
 * Values that the engine holds in place of the song's own, as while a lane plays. Controls show
 * them, but they never enter the store.
 */
import EventEmitter from 'eventemitter3';
import {listen} from '../../utils/listen';

const emitter = new EventEmitter();
const values = new Map();

const keyOf = ({trackId, paramId}) => `${trackId}\n${paramId}`;

/** In real units. Null hands the control back to the song's value. */
export const showLiveValue = (address, value) => {
  const key = keyOf(address);
  if (value === null) {
    values.delete(key);
  } else {
    values.set(key, value);
  }
  emitter.emit(key, value);
};

export const liveValueOf = address => values.get(keyOf(address)) ?? null;

export const onLiveValue = (address, listener) =>
  listen(emitter, keyOf(address), listener);
