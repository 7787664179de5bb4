import concurrently from 'concurrently';
import {CHILD_ENV} from './run';

/** Runs lanes of shell commands side by side, by name. Ends this program if any of them failed. */
export const runTogether = lanes =>
  concurrently(
    Object.entries(lanes).map(([name, commands]) => ({
      name,
      command: commands.join(' && '),
      env: CHILD_ENV,
    })),
    {timings: true},
  ).result.catch(() => process.exit(1));
