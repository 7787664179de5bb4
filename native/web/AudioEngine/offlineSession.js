import {sum, sumBy} from 'lodash-es';
import {BLOCK_FRAMES} from '../../../src/services/AudioEngine/protocol/engine';
import {paramCounter} from '../PluginHost/counters';
import {createEngineNode} from './engineNode';

/** Long enough for a plug-in's timers to apply its saved state. */
const PAGE_WARM_UP_MS = 200;

const pause = ms => new Promise(resolve => setTimeout(resolve, ms));

/**
 * Runs a context a stretch at a time. Some plug-ins handle their events on the page, and apply
 * parameters from a timer. For those it stops after every block, and slows to real time while their
 * parameters move.
 */
const createStepper = context => {
  const pageUnits = [];
  let rendering = null;
  let frame = 0;
  let owedMs = 0;

  const carryOn = () =>
    rendering ? context.resume() : (rendering = context.startRendering());
  const run = blocks => {
    frame += blocks * BLOCK_FRAMES;
    // The time is rounded up to a whole block.
    const suspended = context.suspend(
      (frame - BLOCK_FRAMES / 2) / context.sampleRate,
    );
    carryOn();
    return suspended;
  };
  const paramsSent = () =>
    sumBy(pageUnits, ({counters}) => sum(counters.subarray(paramCounter(0))));

  const runWithPage = async blocks => {
    const isFirst = frame === 0;
    for (let block = 0; block < blocks; block++) {
      const sentBefore = paramsSent();
      await run(1);
      owedMs +=
        paramsSent() === sentBefore
          ? 0
          : (1000 * BLOCK_FRAMES) / context.sampleRate;
      owedMs += isFirst && block === blocks / 8 ? PAGE_WARM_UP_MS : 0;
      if (owedMs > 10) {
        await pause(owedMs);
        owedMs = 0;
      }
    }
  };

  return {
    allowFor: unit => unit.runsOnPage && pageUnits.push(unit),
    step: blocks => (pageUnits.length > 0 ? runWithPage(blocks) : run(blocks)),
    finish: carryOn,
  };
};

/**
 * The engine in an OfflineAudioContext. Plug-ins are nodes of that context, so with them it has to
 * run. Without them the worklet renders each step by itself, which is quicker and spares the
 * context's buffer of the whole song.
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
  const {allowFor, step, finish} = createStepper(context);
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

  return {
    ...engine,
    allowFor,
    advance: async blocks => {
      if (hostsPlugins) {
        await settleAndRender(0);
        await step(blocks);
      }
      await settleAndRender(hostsPlugins ? 0 : blocks);
      return reports.splice(0);
    },
    // A context lets go of its thread only by reaching its end.
    close: () => {
      engine.close();
      finish();
    },
  };
};
