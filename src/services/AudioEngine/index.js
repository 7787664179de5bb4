import native from '@native/AudioEngine';
import {defineModule} from '../defineModule';
import {createConnection, newFileNumber} from './connection';
import {decodeBatch, encodeBatch} from './wire';

/**
 * The audio device with the core behind it. It carries batches of messages as bytes; what they say
 * (play, stop, setTempo, setParam, meters, position and the rest) is declared in ./protocol.
 */
export const AudioEngine = defineModule('AudioEngine', native, {
  calls: [
    // ({bufferFrames}) => Promise. Starts the device, or changes its buffer size. What is sent
    // after the call is kept until the engine is ready.
    'open',
    // (bytes)
    'send',
    // (file, path). Lets the live engine's Loader read a file.
    'bindFile',
    // (bytes, file, path) => Promise<bytes>. Puts a question about one file to a spare Loader.
    'ask',
    // ({sampleRateHz, maxFrames, hostsPlugins}) => Promise of a second engine with no speaker:
    // {send, bindFile, advance(blocks) => Promise<bytes[]>, close}. `advance` first lets its
    // Loader catch up, and gives the batches reported since the last call.
    'openOffline',
    // () => seconds on the platform's steady clock, which the core's `heardAtSeconds` also counts.
    'nowSeconds',
  ],
  events: [
    // bytes
    'reports',
    // The engine was made anew, as after a change of sample rate, and must be told everything.
    'reset',
    // A call, or unplugged headphones, took the sound away.
    'interrupted',
  ],
});

/** The engine that the user hears. */
export const liveEngine = createConnection(AudioEngine);
AudioEngine.on('reports', liveEngine.deliver);

/** Has the core work on a file, off this thread. The message gets it as its `file` field. */
export const askAboutFile = async (path, name, fields) => {
  const file = newFileNumber();
  const answer = await AudioEngine.ask(
    encodeBatch([[name, {...fields, file}]]),
    file,
    path,
  );
  return decodeBatch(answer)[0][1];
};
