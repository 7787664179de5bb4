/** Web Locks hold across tabs, and the browser lets go of them when a tab dies. */

/** After a reload, the page that came before may take a moment to let go. */
const PATIENCE_MS = 1000;

const releases = new Map();

const request = (folder, options) =>
  new Promise(resolve => {
    const ended = navigator.locks
      .request(folder, options, granted => {
        resolve(Boolean(granted));
        return (
          granted &&
          new Promise(release => releases.set(folder, {release, ended}))
        );
      })
      .catch(() => resolve(false));
  });

export const lock = async folder =>
  !releases.has(folder) &&
  ((await request(folder, {ifAvailable: true})) ||
    request(folder, {signal: AbortSignal.timeout(PATIENCE_MS)}));

export const unlock = async folder => {
  const held = releases.get(folder);
  releases.delete(folder);
  held?.release();
  await held?.ended;
};
