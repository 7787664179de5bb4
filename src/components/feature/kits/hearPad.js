import {triggerPad} from '../../../services/livePlay';

const VELOCITY = 100;
/** Long enough to judge a pad that sounds only while it is held. */
const HELD_SECONDS = 1;

export const hearPad = (trackId, padNote) =>
  triggerPad(trackId, padNote, VELOCITY, HELD_SECONDS);
