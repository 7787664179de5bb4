import {BLOCK_FRAMES} from '../../../src/services/AudioEngine/protocol/engine';
import {createEngineNode} from './engineNode';

/**
 * The engine in an OfflineAudioContext. Plug-ins are nodes of that context, so with them it has to
 * run, a step at a time. Without them the worklet renders each step by itself, which is quicker and
 * spares the context's buffer of the whole song.
 */
export const openOfflineSession = async ({
  sampleRateHz,
  maxFrames,
  hostsPlugins,
}) => {
  const context = new OfflineAudioContext(
    1,
    hostsPlugins ? maxFrames : BLOCK_FRAMES,
    sampleRateHz,
  );
  const reports = [];
  let onSettled;
  const engine = await createEngineNode(context, bytes =>
    bytes ? reports.push(bytes) : onSettled(),
  );
  const settleAndRender = blocks =>
    new Promise(resolve => {
      onSettled = resolve;
      engine.call('settleAndRender', blocks);
    });

  let rendering = null;
  let frame = 0;
  const carryOn = () =>
    rendering ? context.resume() : (rendering = context.startRendering());
  const runContext = blocks => {
    frame += blocks * BLOCK_FRAMES;
    // The time is rounded up to a whole block.
    const suspended = context.suspend(
      (frame - BLOCK_FRAMES / 2) / sampleRateHz,
    );
    carryOn();
    return suspended;
  };

  return {
    ...engine,
    advance: async blocks => {
      if (hostsPlugins) {
        await settleAndRender(0);
        await runContext(blocks);
      }
      await settleAndRender(hostsPlugins ? 0 : blocks);
      return reports.splice(0);
    },
    // A context lets go of its thread only by reaching its end.
    close: () => {
      engine.close();
      carryOn();
    },
  };
};
