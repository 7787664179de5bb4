/** The checks that need Linux's own tools, the package registry, or the reference files in ../shared. */
import {requirePrograms} from './lib/requirePrograms';
import {runTogether} from './lib/runTogether';
import {testLink} from './link/testLink';

requirePrograms([
  'unshare',
  'ip',
  'ableton/Link.hpp',
  'aarch64-linux-gnu-g++',
  'qemu-aarch64',
  'actionlint',
]);

await testLink();
await runTogether({
  arm: ['actionlint', 'npm run test:core arm'],
  // Packing builds dist/ again, so it waits for the tests that use it.
  files: [
    'npx jest --selectProjects shared',
    'npx playwright test --project shared',
    'npx vite-node scripts/testPackage.js file',
  ],
});
