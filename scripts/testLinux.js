/** The checks that need Linux's own tools, the package registry, or the reference files in ../shared. */
import {requirePrograms} from './lib/requirePrograms';
import {run} from './lib/run';
import {testLink} from './link/testLink';
import {testPackage} from './testPackage';

requirePrograms([
  'unshare',
  'ip',
  'ableton/Link.hpp',
  'aarch64-linux-gnu-g++',
  'qemu-aarch64',
  'actionlint',
]);

run('actionlint', []);
await testLink();
run('npm', ['run', 'test:core', '--', 'arm']);
await testPackage();
run('npx', ['jest', '--selectProjects', 'shared']);
run('npx', ['playwright', 'test', '--project', 'shared']);
