import {parseParamId} from '../params/address';
import {allStrips} from '../routing';
import {DELAY_RETURN_ID, REVERB_RETURN_ID} from '../song/records';

const SEND_KEYS = {
  [DELAY_RETURN_ID]: 'delaySend',
  [REVERB_RETURN_ID]: 'reverbSend',
};

/** Whether a strip is a return to which no strip, pad or lane sends anything. */
export const isUnusedReturn = (song, {id}) => {
  const key = SEND_KEYS[id];
  const pads = Object.values(song.kits).flatMap(kit => kit.pads);
  const senders = [...allStrips(song), ...pads.map(pad => pad.fx)];
  const lanes = Object.values(song.lanes).flat();
  return (
    key !== undefined &&
    senders.every(sender => sender[key] === 0) &&
    lanes.every(({target}) => parseParamId(target.paramId).key !== key)
  );
};
