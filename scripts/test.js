/** Every check that needs only this repository and ordinary programs. */
import {requirePrograms} from './lib/requirePrograms';
import {run} from './lib/run';

requirePrograms([
  'c++',
  'cmake',
  'make',
  'doctest/doctest.h',
  'clang-format',
  'clang-tidy',
  'chromium',
  'ffmpeg',
  'midicsv',
]);

const STEPS = [
  ['build'],
  ['lint'],
  ['test:core', 'address'],
  ['test:core', 'thread', 'Threads'],
  ['test:logic'],
  ['test:screens'],
];

for (const [script, ...args] of STEPS) {
  run('npm', ['run', script, '--', ...args]);
}
