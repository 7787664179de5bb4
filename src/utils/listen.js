/** Adds a listener, and gives the function that removes it. */
export const listen = (emitter, eventName, listener) => {
  emitter.on(eventName, listener);
  return () => {
    emitter.off(eventName, listener);
  };
};
