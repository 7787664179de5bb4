import {encodeBatch} from '../../../src/services/AudioEngine/wire';
import {createEngineNode} from './engineNode';

/** A browser starts sound only from one of these. */
const GESTURES = ['pointerdown', 'pointerup', 'keydown'];
const CLOCK_CHECK_MS = 250;

/** Tells the core when its output is heard, which a browser knows only once sound is running. */
const tellTiming = ({context, call, send}, inputSeconds) => {
  const {contextTime, performanceTime} = context.getOutputTimestamp();
  if (context.state === 'running' && contextTime > 0) {
    call('setClockOffset', performanceTime / 1000 - contextTime);
  }
  const [outputFrames, inputFrames] = [
    context.baseLatency + (context.outputLatency ?? 0),
    inputSeconds,
  ].map(seconds => Math.round(seconds * context.sampleRate));
  send(encodeBatch([['setDeviceLatency', {outputFrames, inputFrames}]]));
};

/** The engine on the speakers. It takes calls at once, and keeps them until it is ready. */
export const openLiveDevice = (bufferFrames, emit) => {
  const context = new AudioContext({latencyHint: bufferFrames / 48000});
  const listening = new AbortController();
  const wake = () =>
    navigator.userActivation.hasBeenActive &&
    context.state !== 'running' &&
    context.resume();
  GESTURES.forEach(type =>
    addEventListener(type, wake, {capture: true, signal: listening.signal}),
  );
  context.onstatechange = () =>
    context.state === 'interrupted' && emit('interrupted');

  let engine = null;
  let timer;
  let inputSeconds = 0;
  const waiting = [];
  const whenReady = act => (engine ? act(engine) : waiting.push(act));
  const ready = createEngineNode(context, bytes => emit('reports', bytes)).then(
    created => {
      engine = created;
      timer = setInterval(
        () => tellTiming(engine, inputSeconds),
        CLOCK_CHECK_MS,
      );
      waiting.splice(0).forEach(act => act(engine));
      return {
        ...engine,
        setInputLatency: seconds =>
          tellTiming(engine, (inputSeconds = seconds)),
      };
    },
  );

  return {
    bufferFrames,
    ready,
    send: bytes => whenReady(({send}) => send(bytes)),
    bindFile: (file, path) => whenReady(({bindFile}) => bindFile(file, path)),
    close: () =>
      whenReady(({close}) => {
        listening.abort();
        clearInterval(timer);
        close();
        context.close();
      }),
  };
};
