/**
 * Runs in the page before the app, and keeps `window.probe`: the count of React's `commits`, the
 * app's `store`, and `onSend`, which is called as a message leaves for the engine.
 */
export const installProbe = () => {
  const probe = (window.probe = {commits: 0});
  const storeUnder = fiber =>
    fiber &&
    (fiber.memoizedProps?.store ??
      storeUnder(fiber.child) ??
      storeUnder(fiber.sibling));
  // React tells this hook, which its developer tools use, of every commit.
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    renderers: new Map(),
    inject: () => 1,
    onCommitFiberRoot: (renderer, root) => {
      probe.commits++;
      probe.store ??= storeUnder(root.current);
    },
  };
  const {postMessage} = MessagePort.prototype;
  MessagePort.prototype.postMessage = function (message, ...rest) {
    if (message?.[0] === 'receive') {
      probe.onSend?.();
    }
    postMessage.call(this, message, ...rest);
  };
};
