import {spawnSync} from 'node:child_process';

/** Runs a program with its output shown, and ends this one if it fails. */
export const run = (program, args, options) => {
  const {status, error} = spawnSync(program, args, {
    stdio: 'inherit',
    ...options,
  });
  if (status !== 0) {
    console.error(
      error ? `Cannot run ${program}: ${error.message}` : `${program} failed.`,
    );
    process.exit(1);
  }
};
