import {buildNative} from '../../scripts/core/native';
import {DEMOS} from '../../src/services/demos';
import {demoSong} from '../support/demoSong';
import {largestDifference, peakOf} from '../support/signals';
import {storeInTempFolder} from '../support/storage';
import {recordTape, replayNatively, replayOnWasm} from './tape';

const BUILD_TIMEOUT_MS = 30 * 60 * 1000;

storeInTempFolder();

let program;
beforeAll(() => {
  program = buildNative('replay', 'release');
}, BUILD_TIMEOUT_MS);

test.each(DEMOS)(
  'the native and the WebAssembly core agree within 1e-5 on $name',
  async ({id}) => {
    const tape = recordTape(await demoSong(id), {seconds: 100});
    const native = replayNatively(tape, program);
    const wasm = replayOnWasm(tape);
    expect(peakOf(native.left)).toBeGreaterThan(0.5);
    expect(largestDifference(native.left, wasm.left)).toBeLessThan(1e-5);
    expect(largestDifference(native.right, wasm.right)).toBeLessThan(1e-5);
  },
);
