import {expect} from '@playwright/test';

/** Runs in the page before the app: whatever is connected to the speakers is also recorded. */
const tapSpeakers = () => {
  const PROCESSOR = `
    registerProcessor('tap', class extends AudioWorkletProcessor {
      sides = [new Float32Array(2048), new Float32Array(2048)];
      filled = 0;
      process([input]) {
        this.sides.forEach((side, at) => side.set(input[at] ?? new Float32Array(128), this.filled));
        this.filled = (this.filled + 128) % 2048;
        if (this.filled === 0) this.port.postMessage(this.sides);
        return true;
      }
    })`;
  const tap = (window.speakerTap = {chunks: null, frames: 0, rateHz: 0});
  const {connect} = AudioNode.prototype;
  const inlets = new WeakMap();

  const openInlet = context => {
    const inlet = new GainNode(context, {
      channelCount: 2,
      channelCountMode: 'explicit',
    });
    const url = URL.createObjectURL(
      new Blob([PROCESSOR], {type: 'text/javascript'}),
    );
    context.audioWorklet.addModule(url).then(() => {
      const recorder = new AudioWorkletNode(context, 'tap');
      connect.call(connect.call(inlet, recorder), context.destination);
      tap.rateHz = context.sampleRate;
      recorder.port.onmessage = ({data}) => {
        tap.chunks?.push(data);
        tap.frames += data[0].length;
      };
    });
    inlets.set(context, inlet);
    return inlet;
  };

  AudioNode.prototype.connect = function (target, ...ports) {
    const {context} = this;
    if (context instanceof AudioContext && target === context.destination) {
      connect.call(this, inlets.get(context) ?? openInlet(context), ...ports);
    }
    return connect.call(this, target, ...ports);
  };
};

const takeRecording = async () => {
  const {chunks, rateHz} = window.speakerTap;
  window.speakerTap.chunks = null;
  const encode = side =>
    new Promise(resolve => {
      const reader = new FileReader();
      reader.onload = () => resolve(reader.result.split(',')[1] ?? '');
      reader.readAsDataURL(new Blob(chunks.map(chunk => chunk[side])));
    });
  return {rateHz, sides: await Promise.all([0, 1].map(encode))};
};

/** What the page really plays. Lengths are counted in recorded frames, never by the clock. */
export const createSound = async page => {
  await page.addInitScript(tapSpeakers);

  const start = async () => {
    await page.waitForFunction(() => window.speakerTap.rateHz > 0);
    await page.evaluate(() => {
      Object.assign(window.speakerTap, {chunks: [], frames: 0});
    });
  };

  /** Records `seconds` more, then gives `{left, right, rateHz}` of everything since `start`. */
  const stop = async (seconds = 0) => {
    const lastFrame = await page.evaluate(
      more => window.speakerTap.frames + more * window.speakerTap.rateHz,
      seconds,
    );
    await page.waitForFunction(
      frame => window.speakerTap.frames >= frame,
      lastFrame,
      {polling: 50, timeout: 0},
    );
    const {rateHz, sides} = await page.evaluate(takeRecording);
    const [left, right] = sides.map(
      text =>
        new Float32Array(new Uint8Array(Buffer.from(text, 'base64')).buffer),
    );
    return {left, right, rateHz};
  };

  const record = async seconds => {
    await start();
    return stop(seconds);
  };

  /** The highest level on either side over the next moment. */
  const peak = async (seconds = 0.25) => {
    const {left, right} = await record(seconds);
    return left.reduce(
      (most, sample, at) =>
        Math.max(most, Math.abs(sample), Math.abs(right[at])),
      0,
    );
  };

  return {
    start,
    stop,
    record,
    peak,
    expectSound: () =>
      expect.poll(peak, {intervals: [0]}).toBeGreaterThan(0.01),
    expectSilence: () =>
      expect.poll(() => peak(0.6), {intervals: [0]}).toBeLessThan(0.0005),
  };
};
