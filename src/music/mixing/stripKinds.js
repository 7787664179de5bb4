import {returnIdsOf} from '../routing';
import {DELAY_RETURN_ID, REVERB_RETURN_ID} from '../song/records';

const TRACK_KINDS = {
  drum: 'Drum track',
  instrument: 'Instrument track',
  audio: 'Audio track',
};
const BUS_KINDS = {group: 'Group', return: 'Return', master: 'The whole mix'};

const SENDS_BY_RETURN = {
  [DELAY_RETURN_ID]: {paramId: 'delaySend', label: 'Delay'},
  [REVERB_RETURN_ID]: {paramId: 'reverbSend', label: 'Reverb'},
};

export const isBus = ({type}) => type in BUS_KINDS;

export const kindName = ({type}) => TRACK_KINDS[type] ?? BUS_KINDS[type];

/** The sends that a strip has, as `{paramId, label}`. */
export const sendsOf = strip =>
  returnIdsOf(strip).map(id => SENDS_BY_RETURN[id]);
