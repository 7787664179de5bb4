import {spawnSync} from 'node:child_process';

/** vite-node sets NODE_ENV to development, which would give a child's build the development React. */
export const CHILD_ENV = {...process.env, NODE_ENV: undefined};

/** Runs a program with its output shown, and ends this one if it fails. */
export const run = (program, args, options) => {
  const {status, error} = spawnSync(program, args, {
    stdio: 'inherit',
    env: CHILD_ENV,
    ...options,
  });
  if (status !== 0) {
    console.error(
      error ? `Cannot run ${program}: ${error.message}` : `${program} failed.`,
    );
    process.exit(1);
  }
};
