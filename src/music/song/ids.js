/** Turns one unique seed into as many ids as an edit needs, so that the edit stays pure. */
export const idsFrom = idSeed => {
  let count = 0;
  return () => `${idSeed}-${(count++).toString(36)}`;
};
