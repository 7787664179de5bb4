/** JavaScript's end of native/ios/portable/Bridge.h. */
import {TurboModuleRegistry} from 'react-native';

const kilnbeat = TurboModuleRegistry.getEnforcing('Kilnbeat');

const requests = new Map();
let lastRequestId = 0;

const takeRequest = requestId => {
  const waiting = requests.get(requestId);
  requests.delete(requestId);
  return waiting;
};

const listeners = {
  resolved: (requestId, ...values) => takeRequest(requestId)?.resolve(values),
  rejected: (requestId, message) =>
    takeRequest(requestId)?.reject(new Error(message)),
};

const toNative = value => {
  if (!ArrayBuffer.isView(value)) {
    return value;
  }
  const {buffer, byteOffset, byteLength} = value;
  return byteLength === buffer.byteLength
    ? buffer
    : buffer.slice(byteOffset, byteOffset + byteLength);
};

const fromNative = value =>
  value?.byteLength === undefined ? value : new Uint8Array(value);

kilnbeat.listen((eventName, ...values) =>
  listeners[eventName]?.(...values.map(fromNative)),
);

/** A call that answers at once. */
export const call = (name, ...args) =>
  fromNative(kilnbeat.call(name, ...args.map(toNative)));

/** A call that answers later, with a list of values. */
export const request = (name, ...args) =>
  new Promise((resolve, reject) => {
    requests.set(++lastRequestId, {resolve, reject});
    call(name, lastRequestId, ...args);
  });

export const requestValue = async (name, ...args) =>
  (await request(name, ...args))[0];

export const requestJson = async (name, ...args) =>
  JSON.parse(await requestValue(name, ...args));

export const on = (eventName, listener) => {
  listeners[eventName] = listener;
};
