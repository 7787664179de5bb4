/** The live engine's third-party slots, by slot id, as `hostSlot` gives them. */
export const hosted = new Map();

/** Brings every running plug-in's state into the song, as before it is closed or exported. */
export const savePluginStates = () =>
  Promise.all(
    [...hosted.values()].map(({follower}) => follower()?.saveState()),
  );
