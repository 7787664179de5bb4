/** How one side of a meter moves from one report of the engine to the next, 30 a second. */
import {clamp} from 'lodash-es';
import {gainToDb} from '../params/decibels';

const FLOOR_DB = -60;
const FALL_DB_PER_REPORT = 1;
const HOLD_REPORTS = 45;

export const AT_REST = {levelDb: FLOOR_DB, holdDb: FLOOR_DB, heldReports: 0};

/** Rises at once and falls steadily; the highest peak is held for a second and a half. */
export const afterPeak = (side, peak) => {
  const peakDb = gainToDb(peak);
  const levelDb = clamp(
    Math.max(peakDb, side.levelDb - FALL_DB_PER_REPORT),
    FLOOR_DB,
    0,
  );
  if (levelDb < side.holdDb && side.heldReports < HOLD_REPORTS) {
    return {...side, levelDb, heldReports: side.heldReports + 1};
  }
  const heldReports = peakDb >= levelDb ? 0 : HOLD_REPORTS;
  return levelDb > FLOOR_DB ? {levelDb, holdDb: levelDb, heldReports} : AT_REST;
};

/** From 0 to 1, where 1 is full scale. The top decibels get the most room. */
export const meterShare = db => (1 - db / FLOOR_DB) ** 1.5;
