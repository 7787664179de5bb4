import {spawnSync} from 'node:child_process';
import path from 'node:path';
import {diskPath} from '../../native/node/paths';

/** Made by `npm run build`. */
export const COMMAND = path.resolve('dist/cli/kilnbeat.mjs');

/** Runs the command in the test's storage, which is its temporary folder too. */
export const kilnbeat = (...args) =>
  spawnSync(COMMAND, args, {
    cwd: diskPath('.'),
    env: {...process.env, TMPDIR: diskPath('.')},
    encoding: 'utf8',
  });

export const expectRefusal = ({status, stdout, stderr}, cause) => {
  expect({status, stdout}).toEqual({status: 1, stdout: ''});
  expect(stderr).toMatch(/^.+\n$/);
  expect(stderr).toMatch(cause);
};
