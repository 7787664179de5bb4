/** Joins stop functions into one. */
export const stopAll =
  (...stops) =>
  () =>
    stops.forEach(stop => stop());
