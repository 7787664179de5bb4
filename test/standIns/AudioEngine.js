/** Stands in for the speaker only: the real core runs behind it, whenever a test lets time pass. */
import commandLineEngine from '../../native/node/AudioEngine';
import {createEngineSession} from '../../native/node/engineSession';
import {BLOCK_FRAMES} from '../../src/services/AudioEngine/protocol/engine';
import {makeUnitHost} from './PluginHost';

let emit;
let session;
let rateHz;
let renderedFrames;

/** Makes the engine anew, as a change of output does. */
export const restartDevice = (sampleRateHz = 48000) => {
  rateHz = sampleRateHz;
  renderedFrames = 0;
  session = createEngineSession(
    rateHz,
    bytes => emit('reports', bytes),
    makeUnitHost,
  );
  emit('reset');
};

/**
 * Renders at least `frames`, in whole blocks, and gives `{left, right}`. `microphone(frame)` may
 * give the input block that starts at that frame of this call.
 */
export const renderLive = (frames, microphone) => {
  const length = Math.ceil(frames / BLOCK_FRAMES) * BLOCK_FRAMES;
  const sides = [new Float32Array(length), new Float32Array(length)];
  session.settle();
  for (let at = 0; at < length; at += BLOCK_FRAMES) {
    const output = sides.map(side => side.subarray(at, at + BLOCK_FRAMES));
    session.engine.render(
      microphone ? [microphone(at, sides)] : [],
      output,
      renderedFrames / rateHz,
      0,
    );
    renderedFrames += BLOCK_FRAMES;
    session.settle();
  }
  return {left: sides[0], right: sides[1]};
};

export default {
  ...commandLineEngine,
  connect: emitEvent => (emit = emitEvent),
  open: async () => session ?? restartDevice(),
  send: bytes => session.engine.receive(bytes),
  bindFile: (file, path) => session.bindFile(file, path),
  nowSeconds: () => renderedFrames / rateHz,
};
