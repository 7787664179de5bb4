/** Silence is −Infinity. */
export const gainToDb = gain => 20 * Math.log10(gain);

export const dbToGain = db => 10 ** (db / 20);
