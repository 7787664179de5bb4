/** npm run test:core -- [flavour] [pattern of test files] [doctest options] */
import {buildNative} from './core/native';
import {run} from './lib/run';

const [flavour = 'address', testFiles, ...options] = process.argv.slice(2);
const command = [buildNative('core-tests', flavour, {testFiles}), ...options];
const [program, ...args] =
  flavour === 'arm' ? ['qemu-aarch64', ...command] : command;

run(program, args);
