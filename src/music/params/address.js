/**
 * One address, `{trackId, paramId}`, serves knobs, automation, the XY pad and MIDI Learn.
 * `trackId` names a track or a bus, and `paramId` one of:
 *
 *   volumeDb               the strip
 *   pad:36:filterHz        the pad that answers to note 36
 *   midi:cc1               a controller sent to the instrument
 *   slot:<slot id>:<key>   a device, built-in or not
 */
export const padParamId = (padNote, key) => `pad:${padNote}:${key}`;
export const controllerParamId = key => `midi:${key}`;
export const slotParamId = (slotId, key) =>
  `slot:${encodeURIComponent(slotId)}:${key}`;

export const parseParamId = paramId => {
  const [scope, owner, ...rest] = paramId.split(':');
  const key = rest.join(':');
  switch (scope) {
    case 'pad':
      return {scope, padNote: Number(owner), key};
    case 'slot':
      return {scope, slotId: decodeURIComponent(owner), key};
    case 'midi':
      return {scope, key: owner};
    default:
      return {scope: 'strip', key: paramId};
  }
};
