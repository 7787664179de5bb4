/** The core on the browser's audio thread, which also serves as its control thread. */
import {BLOCK_FRAMES} from '../../../src/services/AudioEngine/protocol/engine';
import {createEngine} from '../../wasm/core';
import {makeUnitHost} from '../PluginHost/units.worklet';

const BLOCK_SECONDS = BLOCK_FRAMES / sampleRate;
/** A worklet's only clock counts milliseconds, so the load is averaged over many blocks. */
const LOAD_SMOOTHING = 1 / 512;

class EngineProcessor extends AudioWorkletProcessor {
  constructor({processorOptions: {wasmBytes, offline}}) {
    super();
    this.engine = createEngine(
      new WebAssembly.Module(wasmBytes),
      sampleRate,
      makeUnitHost,
    );
    this.offline = offline;
    this.open = true;
    this.contextSeconds = 0;
    this.clockOffsetSeconds = 0;
    this.load = 0;
    this.unanswered = 0;
    this.whenSettled = null;

    this.sendReports = bytes => this.port.postMessage(bytes, [bytes.buffer]);
    this.sendRequests = requests => {
      this.unanswered++;
      this.loader.postMessage({requests}, [requests.buffer]);
    };
    this.port.onmessage = ({data: [method, argument]}) => {
      this[method](argument);
      this.poll();
    };
  }

  connectLoader(port) {
    this.loader = port;
    port.onmessage = ({data: {answers}}) => {
      this.unanswered--;
      if (answers) {
        this.engine.receive(answers);
        // Handed back to be collected there, so that streamed audio does not pile up on this thread.
        port.postMessage({spent: answers}, [answers.buffer]);
      }
      this.poll();
    };
  }

  receive(batch) {
    this.engine.receive(batch);
  }

  /** It passes through here so that it reaches the Loader before any request for that file. */
  bindFile(binding) {
    this.loader.postMessage({binding});
  }

  setClockOffset(seconds) {
    this.clockOffsetSeconds = seconds;
  }

  /** Once the Loader has caught up, renders these blocks and answers with null. */
  settleAndRender(blocks) {
    this.whenSettled = () => {
      this.whenSettled = null;
      this.engine.renderOffline(blocks);
      this.poll();
      this.port.postMessage(null);
    };
  }

  close() {
    this.open = false;
  }

  poll() {
    this.engine.poll(this.sendReports, this.sendRequests);
    if (this.unanswered === 0) {
      this.whenSettled?.();
    }
  }

  process([microphone], [output]) {
    if (this.offline) {
      this.engine.renderOffline(this.open ? 1 : 0);
      return this.open;
    }
    const startMs = Date.now();
    // `currentTime` sometimes stands still for a block.
    this.contextSeconds = Math.max(
      currentTime,
      this.contextSeconds + BLOCK_SECONDS,
    );
    this.engine.render(
      microphone,
      output,
      this.contextSeconds + this.clockOffsetSeconds,
      this.load,
    );
    this.poll();
    this.load +=
      LOAD_SMOOTHING *
      ((Date.now() - startMs) / 1000 / BLOCK_SECONDS - this.load);
    return this.open;
  }
}

registerProcessor('kilnbeat-engine', EngineProcessor);
