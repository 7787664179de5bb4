const filesByEngine = new WeakMap();

const createSoundFiles = engine => {
  const numbers = new Map();
  const paths = new Map();
  return {
    numberOf: path => {
      if (!numbers.has(path)) {
        numbers.set(path, engine.bindFile(path));
        paths.set(numbers.get(path), path);
      }
      return numbers.get(path);
    },
    /** Files are read afresh from now on, in case one that was missing is back. */
    forget: () => numbers.clear(),
    /** Calls `listener({path, fault})` for a file that cannot be played; gives the stop function. */
    onFailure: listener =>
      engine.onReport('audioFailed', ({file, fault}) =>
        listener({path: paths.get(file), fault}),
      ),
  };
};

/** The audio files that an engine has been told of. Each is bound once, so that pads share it. */
export const soundFilesOf = engine => {
  if (!filesByEngine.has(engine)) {
    filesByEngine.set(engine, createSoundFiles(engine));
  }
  return filesByEngine.get(engine);
};
