/**
 * Values that the engine holds in place of the song's own, as while a lane plays. Controls show
 * them, but they never enter the store.
 */
import EventEmitter from 'eventemitter3';
import {addressKey} from '../../music/params/addressKey';
import {listen} from '../../utils/listen';

const emitter = new EventEmitter();
const played = new Map();
const touched = new Map();

const showIn = values => (address, value) => {
  const key = addressKey(address);
  if (value === null) {
    values.delete(key);
  } else {
    values.set(key, value);
  }
  emitter.emit(key);
};

/** Takes an address and a value in real units. Null hands the control back to the song's value. */
export const showLiveValue = showIn(played);

/** The same for the value under a finger, which wins over a lane's. */
export const showTouchedValue = showIn(touched);

export const liveValueOf = address =>
  touched.get(addressKey(address)) ?? played.get(addressKey(address)) ?? null;

export const onLiveValue = (address, listener) =>
  listen(emitter, addressKey(address), listener);
