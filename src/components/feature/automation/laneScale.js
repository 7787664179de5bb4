import {clamp} from 'lodash-es';

/** Room for a point at either extreme to be drawn whole. */
const MARGIN_PX = 8;

/** Between a value from 0 to 1 and pixels down a lane of some height. */
export const yOfTravel = (travel, height) =>
  MARGIN_PX + (1 - travel) * (height - MARGIN_PX * 2);

export const travelAtY = (y, height) =>
  clamp(1 - (y - MARGIN_PX) / (height - MARGIN_PX * 2), 0, 1);
