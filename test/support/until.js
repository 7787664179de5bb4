const {setImmediate} = global;

/** Lets other work run until a condition is met. It also works under fake timers. */
export const until = async isMet => {
  while (!isMet()) {
    await new Promise(setImmediate);
  }
};
