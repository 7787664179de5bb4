/** A strip as a MIDI channel's volume (cc7) and pan (cc10), on the curves that instruments give them. */
import {clamp, round} from 'lodash-es';
import {CONTROLLER_PARAMS} from '../params/controllerParams';
import {dbToGain, gainToDb} from '../params/decibels';
import {SILENT_DB} from '../params/stripParams';

const UNITY = CONTROLLER_PARAMS[7].defaultValue;
const CENTRE = CONTROLLER_PARAMS[10].defaultValue;
const SIDE = 127 - CENTRE;

export const stripOfSettings = ({cc7 = UNITY, cc10 = CENTRE}) => ({
  volumeDb: round(Math.max(gainToDb((cc7 / UNITY) ** 2), SILENT_DB), 1),
  pan: round(clamp((cc10 - CENTRE) / SIDE, -1, 1), 2),
});

export const settingsOfStrip = ({volumeDb, pan}) => ({
  cc7: volumeDb > SILENT_DB ? UNITY * Math.sqrt(dbToGain(volumeDb)) : 0,
  cc10: CENTRE + pan * SIDE,
});
