/** Makes everything in generated/: the core's headers, the core as WebAssembly and the factory kits. */
import {buildWasm} from './core/wasm';
import {writeHeaders} from './core/writeHeaders';
import {buildKits} from './kits';

writeHeaders();
await buildWasm();
await buildKits();
