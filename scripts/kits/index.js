export const buildKits = async () => {};
