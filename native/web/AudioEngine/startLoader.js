import {once} from 'lodash-es';
import coreUrl from '../../../generated/core.wasm?url';
import LoaderWorker from './loader.worker?worker';

export const fetchCore = once(async () => (await fetch(coreUrl)).arrayBuffer());

/** Starts a Loader in a worker of its own, and gives the port on which it answers. */
export const startLoader = async () => {
  const wasmBytes = await fetchCore();
  const worker = new LoaderWorker();
  const {port1, port2} = new MessageChannel();
  worker.postMessage({wasmBytes, port: port2}, [port2]);
  return {port: port1, stop: () => worker.terminate()};
};
