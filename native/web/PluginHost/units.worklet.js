/**
 * A Web Audio Module is a node of its own, so the core reaches it through a send and a return:
 *
 *   engine ─▶ send ─▶ plug-in ─▶ return
 *
 * The engine leaves a block for the send, and a block later takes what the return has left.
 */
import {BLOCK_FRAMES} from '../../../src/services/AudioEngine/protocol/engine';
import {RENDER_COUNTER, paramCounter} from './counters';

const units = new Map();
const stereoBlock = () => [0, 1].map(() => new Float32Array(BLOCK_FRAMES));

class SendProcessor extends AudioWorkletProcessor {
  constructor({
    processorOptions: {unit, group, instanceId, isInstrument, ...facts},
  }) {
    super();
    const {webAudioModules} = globalThis;
    const processor = webAudioModules
      .getGroup(...group)
      .processors.get(instanceId);
    // A plug-in built on the SDK's parameter manager handles its events on the page. It also claims
    // 128 frames of delay, though none of its audio is delayed.
    const runsOnPage = !processor || 'paramsMapping' in processor;
    // Part of an instrument may render before the engine does, so its notes go a block ahead.
    const aheadFrames = isInstrument ? BLOCK_FRAMES : 0;

    this.unit = {
      ...facts,
      processor,
      aheadFrames,
      sent: stereoBlock(),
      returned: stereoBlock(),
      startMs: 0,
      seconds: 0,
      open: true,
    };
    units.set(unit, this.unit);
    this.port.onmessage = ({data}) => {
      if (data === 'close') {
        this.unit.open = false;
        units.delete(unit);
      } else {
        const ownFrames = runsOnPage
          ? 0
          : Math.round(processor.getCompensationDelay());
        this.port.postMessage({
          runsOnPage,
          latencyFrames: BLOCK_FRAMES + aheadFrames + ownFrames,
        });
      }
    };
  }

  process(inputs, [output]) {
    const {unit} = this;
    output.forEach((side, index) => side.set(unit.sent[index]));
    unit.startMs = Date.now();
    unit.counters[RENDER_COUNTER] |= 1;
    return unit.open;
  }
}

/** Its first input comes straight from the send, so the plug-in renders between the two. */
class ReturnProcessor extends AudioWorkletProcessor {
  constructor({processorOptions: {unit}}) {
    super();
    this.unit = units.get(unit);
  }

  process([, input]) {
    const {unit} = this;
    unit.counters[RENDER_COUNTER] = (unit.counters[RENDER_COUNTER] | 1) + 1;
    unit.seconds = unit.offline ? 0 : (Date.now() - unit.startMs) / 1000;
    unit.returned.forEach((side, index) =>
      input.length > 0 ? side.set(input[index] ?? input[0]) : side.fill(0),
    );
    return unit.open;
  }
}

registerProcessor('kilnbeat-send', SendProcessor);
registerProcessor('kilnbeat-return', ReturnProcessor);

const timeOf = ({aheadFrames}, frame) =>
  currentTime + (aheadFrames + frame) / sampleRate;

const schedule = (unit, frame, type, data) =>
  unit.processor?.scheduleEvents({type, data, time: timeOf(unit, frame)});

/** What the core calls: see native/wasm/HostUnits.h. */
export const makeUnitHost = heap => ({
  unitMidi: (number, frame, address, length) =>
    schedule(units.get(number), frame, 'wam-midi', {
      bytes: [
        ...heap().bytes.subarray(address >>> 0, (address >>> 0) + length),
      ],
    }),

  unitParam: (number, frame, index, value) => {
    const unit = units.get(number);
    unit.counters[paramCounter(index)]++;
    schedule(unit, frame, 'wam-automation', {
      id: unit.paramIds[index],
      value,
      normalized: false,
    });
  },

  unitTransport: (
    number,
    playing,
    tempo,
    quarters,
    timeSigNumerator,
    timeSigDenominator,
  ) => {
    const unit = units.get(number);
    const quartersPerBar = (4 * timeSigNumerator) / timeSigDenominator;
    schedule(unit, 0, 'wam-transport', {
      playing: Boolean(playing),
      tempo,
      timeSigNumerator,
      timeSigDenominator,
      currentBar: Math.floor(quarters / quartersPerBar),
      currentBarStarted:
        timeOf(unit, 0) - ((quarters % quartersPerBar) * 60) / tempo,
    });
  },

  unitRender: (number, ...addresses) => {
    const {sent, returned, seconds} = units.get(number);
    const {floats} = heap();
    addresses.forEach((address, side) => {
      sent[side].set(
        floats.subarray(address >>> 2, (address >>> 2) + BLOCK_FRAMES),
      );
      floats.set(returned[side], address >>> 2);
    });
    return seconds;
  },
});
