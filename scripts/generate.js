/** Makes everything in generated/: the core's headers and WebAssembly, the factory kits and the licences. */
import {buildWasm} from './core/wasm';
import {writeHeaders} from './core/writeHeaders';
import {buildKits} from './kits';
import {writeLicences} from './licences';

writeHeaders();
await buildWasm();
await buildKits();
writeLicences();
