import {buildNative} from '../core/native';
import {run} from '../lib/run';

/** Tests tempo sync against a real Link peer, in a network namespace that has only loopback. */
export const testLink = () =>
  run('unshare', [
    '--map-root-user',
    '--net',
    'sh',
    '-c',
    'ip link set lo up && exec "$0"',
    buildNative('link-tests', 'plain'),
  ]);
