import workletUrl from './engine.worklet?worker&url';
import {fetchCore, startLoader} from './startLoader';

/** Puts the core, with its Loader, into an audio context. `onMessage` gets each batch of reports. */
export const createEngineNode = async (context, onMessage) => {
  const [wasmBytes, loader] = await Promise.all([
    fetchCore(),
    startLoader(),
    context.audioWorklet.addModule(workletUrl),
  ]);
  const node = new AudioWorkletNode(context, 'kilnbeat-engine', {
    outputChannelCount: [2],
    processorOptions: {
      wasmBytes,
      offline: context instanceof OfflineAudioContext,
    },
  });
  node.port.onmessage = ({data}) => onMessage(data);
  node.port.postMessage(['connectLoader', loader.port], [loader.port]);
  node.connect(context.destination);

  const call = (method, argument) => node.port.postMessage([method, argument]);
  return {
    context,
    node,
    call,
    send: bytes => node.port.postMessage(['receive', bytes], [bytes.buffer]),
    bindFile: (file, path) => call('bindFile', {file, path}),
    close: () => {
      node.port.onmessage = null;
      call('close');
      node.disconnect();
      loader.stop();
    },
  };
};
