export const createSequencerFeed = () => () => {};
