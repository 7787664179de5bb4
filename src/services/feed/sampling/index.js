export const createSamplingFeed = () => () => {};
